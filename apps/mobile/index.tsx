// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "@/App";
import { createNativeServices } from "@/services/native/createNativeServices";
import { createAppStores } from "@/stores/AppStores";

void preventAutoHideAsync();
const services = createNativeServices();
const stores = createAppStores(services);

registerRootComponent(() => <App services={services} stores={stores} />);
