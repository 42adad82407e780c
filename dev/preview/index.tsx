import { registerRootComponent } from "expo";
import { App } from "@/composition/App";
import { cancelClicksOnNewSheets } from "./cancelClicksOnNewSheets";
import { cancelFlingsOnGestures } from "./cancelFlingsOnGestures";
import { createPreviewServices } from "./createPreviewServices";
import { previewOptions } from "./previewOptions";
import { simulateFontScale } from "./simulateFontScale";

cancelClicksOnNewSheets();
cancelFlingsOnGestures();
if (previewOptions.fontScale !== 1) simulateFontScale(previewOptions.fontScale);
void createPreviewServices().then((services) => registerRootComponent(() => <App services={services} />));
