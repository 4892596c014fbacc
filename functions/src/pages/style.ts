/** The app's look, as LOOK.md gives it. A page fetches nothing, so it takes the phone's own typeface. */
export const STYLE = `
:root { color-scheme: light dark; --primary: #007B8E; --on-primary: #FFF; --bar: #007B8E; --background: #F5F7FA; --card: #FFF; --text: #2C3E50; --muted: #5B6670 }
@media (prefers-color-scheme: dark) {
  :root { --primary: #04B6D1; --on-primary: #04242A; --bar: #0A4B56; --background: #121212; --card: #1E1E1E; --text: #FFF; --muted: #A0A0A0 }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--background); color: var(--text); font: 1rem/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
header { background: var(--bar); color: #FFF; font-size: 1.375rem; font-weight: 700 }
header p, main, footer { max-width: 36rem; margin: auto; padding: 16px }
header p { padding-block: 12px }
main, section { display: grid; gap: 16px }
section { gap: 12px; padding: 16px; border-radius: 12px; background: var(--card); box-shadow: 0 1px 3px rgba(15, 30, 45, 0.08) }
h1 { margin-top: 8px; font-size: 1.375rem; line-height: 1.25 }
h2 { font-size: 1.125rem }
ol, ul { display: grid; gap: 8px; padding-left: 1.4em }
main > p, footer { color: var(--muted) }
a { display: inline-flex; align-items: center; justify-content: center; min-height: 44px; padding: 0 8px; color: var(--primary); font-weight: 600; text-align: center; text-decoration: none }
a:active { opacity: 0.65 }
a[aria-current=true] { color: var(--text) }
nav, .row { display: flex; flex-wrap: wrap; justify-content: center }
.row { gap: 8px }
.button { flex: 1 1 8rem; min-height: 48px; border: 1px solid var(--primary); border-radius: 8px; font-weight: 700 }
.primary { background: var(--primary); color: var(--on-primary) }
.code { padding: 12px; border-radius: 8px; background: var(--background); font-size: 1.25rem; font-weight: 700; letter-spacing: 0.05em; text-align: center; -webkit-user-select: all; user-select: all }
footer { font-size: 0.875rem; text-align: center }
`;
