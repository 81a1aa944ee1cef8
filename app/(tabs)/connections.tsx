export { ConnectionsScreen as default } from "../../src/connections/ConnectionsScreen";
