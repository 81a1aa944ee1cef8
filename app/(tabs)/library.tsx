export { LibraryScreen as default } from "../../src/savedDevices/LibraryScreen";
