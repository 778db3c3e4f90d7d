/** Outlives the page, and belongs to this tab alone. */
export const signOnStorage = {
  read: async (name: string) => sessionStorage.getItem(name),
  write: async (name: string, value: string) => sessionStorage.setItem(name, value),
  remove: async (name: string) => sessionStorage.removeItem(name),
};

/** In this tab: pop-ups get blocked, and many providers' pages cut a pop-up off from its opener. */
export async function openSignOnPage(url: string): Promise<string | undefined> {
  location.assign(url);
  return undefined;
}
