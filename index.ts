// This import stays first: the cryptography libraries need crypto.getRandomValues.
import "./src/native/installRandomValues";

import { createNativePlatform } from "./src/native/createNativePlatform";
import { registerApp } from "./src/shell/registerApp";

registerApp(createNativePlatform());
