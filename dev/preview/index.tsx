import { registerRootComponent } from "expo";
import { App } from "@/composition/App";
import { cancelClicksOnNewSheets } from "./cancelClicksOnNewSheets";
import { createPreviewServices } from "./createPreviewServices";

cancelClicksOnNewSheets();
void createPreviewServices().then((services) => registerRootComponent(() => <App services={services} />));
