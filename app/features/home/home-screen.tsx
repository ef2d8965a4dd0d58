export { PlaceholderScreen as HomeScreen } from "../../navigation/placeholder-screen.tsx";
