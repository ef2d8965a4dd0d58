export { PlaceholderScreen as ProductsScreen } from "../../navigation/placeholder-screen.tsx";
