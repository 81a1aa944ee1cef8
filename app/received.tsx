export { ReceivedFilesScreen as default } from "../src/transfers/ui/ReceivedFilesScreen";
