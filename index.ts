import { registerApp } from "@/app/registerApp";
import { platformServices } from "@/platform";

registerApp(platformServices);
