export { NearbyScreen as default } from "../../src/discovery/NearbyScreen";
