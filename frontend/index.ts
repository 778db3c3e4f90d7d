import "@/utils/configureZod";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createAxiosClient } from "@/api/axiosClient";
import { apiUrl } from "@/services/platform";
import { App } from "./App";

void preventAutoHideAsync();

const client = createAxiosClient(apiUrl);

registerRootComponent(() => createElement(App, { client }));
