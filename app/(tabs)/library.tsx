export { LibraryScreen as default } from "../../src/savedDevices/ui/LibraryScreen";
