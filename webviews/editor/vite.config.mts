import { createViteConfig } from "../createViteConfig.mts";

export default createViteConfig("editorHtml");
