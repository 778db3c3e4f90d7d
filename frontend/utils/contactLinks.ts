const ADDRESS = /[\p{L}\p{N}._+'-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+/u;
const NUMBER = /\+?\(?\d[\d ().-]{5,}\d/;

/** The e-mail address and the phone number in a contact, which is free text. */
export function contactLinks(contact: string) {
  const address = ADDRESS.exec(contact)?.[0];
  const number = NUMBER.exec(contact.replace(ADDRESS, ""))?.[0];
  return {
    mail: address && { address, url: `mailto:${encodeURI(address)}` },
    // In "+44 (0)20 …" the zero is dialled only from inside the country.
    call: number && { number, url: `tel:${number.replace(/(?!^)\(0\)|[^\d+]/g, "")}` },
  };
}
