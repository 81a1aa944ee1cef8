export { SessionScreen as default } from "../src/connections/SessionScreen";
