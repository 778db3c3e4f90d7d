import { isOnline, useConnectionStore } from "@/stores/connection";

/** False without a network, and while the server cannot be reached. */
export const useOnline = () => useConnectionStore(isOnline);
