import { registerRootComponent } from "expo";
import { App } from "@/composition/App";
import { createPreviewServices } from "./createPreviewServices";

void createPreviewServices().then((services) => registerRootComponent(() => <App services={services} />));
