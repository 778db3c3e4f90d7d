import { FONT_FACES } from "./signOnFonts";

/** The app's colours and shapes, for the one page that the server draws itself. */
export const STYLES = `${FONT_FACES}
:root { color-scheme: light dark; --page: #f2f3f5; --card: #fff; --field: #f9fafb; --text: #000;
  --muted: #4b5563; --border: #0000001f; --edge: #00000042; --link: #086a8a;
  --danger: #b91c1c; --danger-tint: #fde8e8; }
@media (prefers-color-scheme: dark) {
  :root { --page: #111214; --card: #1e2022; --field: #1e2022; --text: #fff;
    --muted: #9ca3af; --border: #ffffff29; --edge: #ffffff4d; --link: #5cc4e6;
    --danger: #fc9595; --danger-tint: #3b1e20; }
}
* { box-sizing: border-box; margin: 0; }
body { display: grid; min-height: 100dvh; place-items: center; background: var(--page);
  color: var(--text); font: 15px/22px Inter, system-ui, sans-serif; }
main { display: grid; gap: 16px; width: 100%; max-width: 440px; padding: 16px; }
.brand { display: flex; gap: 12px; align-items: center; font-size: 18px; font-weight: 700; }
h1 { font-size: 26px; font-weight: 800; line-height: 32px; letter-spacing: -0.6px; }
header p { margin-top: 4px; color: var(--muted); font-size: 13px; line-height: 18px; }
form { display: grid; gap: 16px; padding: 16px; border: 1px solid var(--border);
  border-radius: 12px; background: var(--card); }
label { display: grid; gap: 4px; font-size: 13px; font-weight: 600; }
input { width: 100%; min-height: 44px; padding: 0 12px; border: 1px solid var(--edge);
  border-radius: 8px; background: var(--field); color: inherit; font: inherit;
  font-size: 16px; font-weight: 400; }
input:read-only { border-color: var(--border); color: var(--muted); }
button { min-height: 48px; border: 0; border-radius: 8px; background: #0a7ea4; color: #fff;
  font: inherit; font-weight: 600; cursor: pointer; }
button:active { opacity: 0.7; }
a { justify-self: center; padding: 11px; color: var(--link); font-weight: 600;
  text-decoration: none; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 1px; }
[role="alert"] { padding: 12px; border-radius: 8px; background: var(--danger-tint);
  color: var(--danger); font-size: 13px; font-weight: 600; }
`;
