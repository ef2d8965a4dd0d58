export { PlaceholderScreen as ActivityScreen } from "../../navigation/placeholder-screen.tsx";
