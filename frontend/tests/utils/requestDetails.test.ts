import { contactLinks } from "@/utils/contactLinks";
import { dayOf, followUpOn, quickFollowUps } from "@/utils/followUps";

test.each([
  ["Jo <jo@acme.test>, 020 7946-0142", "mailto:jo@acme.test", "tel:02079460142"],
  ["room1234567@acme.test", "mailto:room1234567@acme.test", undefined],
  ["jo@acme.test?bcc=else@acme.test", "mailto:jo@acme.test", undefined],
  ["Ask for Jo, extension 12", undefined, undefined],
])("the contact %s", (contact, mailUrl, callUrl) => {
  const { mail, call } = contactLinks(contact);
  expect([mail?.url, call?.url]).toEqual([mailUrl, callUrl]);
});

test("on a Monday, next week is the Monday after, and each choice falls on its day", () => {
  const days = quickFollowUps("2027-03-22").map(({ day }) => dayOf(followUpOn(day)));
  expect(days).toEqual(["2027-03-23", "2027-03-25", "2027-03-29"]);
});
