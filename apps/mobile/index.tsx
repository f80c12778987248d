// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "@/App";
import { createNativeServices } from "@/services/native/createNativeServices";

void preventAutoHideAsync();
const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
