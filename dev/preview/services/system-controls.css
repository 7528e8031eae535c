/* The browser's versions of the iOS alert, share sheet and inline calendar. */

.system-dialog,
.system-calendar {
  --label: #000;
  --secondary-label: #6c6c70;
  --background: #f2f2f2;
  --cell: #fff;
  --separator: #3c3c4340;
  --pressed: #78788033;
  --tint: #0066d6;
  --destructive: #d70015;
  --semibold-font: -apple-system, Inter_600SemiBold, system-ui, sans-serif;
  font:
    17px/22px -apple-system,
    Inter_400Regular,
    system-ui,
    sans-serif;
  font-synthesis: none;
  letter-spacing: -0.02em;
}

@media (prefers-color-scheme: dark) {
  .system-dialog,
  .system-calendar {
    --label: #fff;
    --secondary-label: #aeaeb2;
    --background: #252527;
    --cell: #3a3a3c;
    --separator: #545458a6;
    --tint: #409cff;
    --destructive: #ff6961;
  }
}

.system-dialog {
  box-sizing: border-box;
  padding: 0;
  border: 0;
  outline: 0;
  background: var(--background);
  color: var(--label);
  overflow-wrap: anywhere;
  pointer-events: auto;
}
.system-dialog::backdrop {
  background: #0006;
}
.system-dialog h2 {
  margin: 0;
  font-size: inherit;
  font-family: var(--semibold-font);
  font-weight: 600;
}
.system-dialog button {
  min-height: 44px;
  padding: 8px;
  border: 0;
  outline-offset: -3px;
  background: none;
  color: var(--tint);
  font: inherit;
  letter-spacing: inherit;
  cursor: pointer;
}

.alert {
  width: 270px;
  border-radius: 14px;
  text-align: center;
}
.alert header {
  padding: 19px 16px;
}
.alert p {
  margin: 3px 0 0;
  font-size: 13px;
  line-height: 17px;
  letter-spacing: -0.01em;
  white-space: pre-line;
}
.alert form {
  display: flex;
}
.alert button {
  flex: 1;
  box-shadow: -0.5px -0.5px 0 var(--separator);
}
.alert button:active {
  background: var(--pressed);
}
.alert .default:last-child,
.alert form:not(:has(.default:last-child)) .cancel {
  font-family: var(--semibold-font);
  font-weight: 600;
}
.alert .destructive {
  color: var(--destructive);
}
.alert .row .cancel {
  order: -1;
}
.alert .column {
  flex-direction: column;
}
.alert .column .cancel {
  order: 1;
}

.share-sheet {
  min-width: min(100vw, 430px);
  max-width: 100vw;
  margin-bottom: 0;
  padding: 12px 16px 34px;
  border-radius: 14px 14px 0 0;
}
.share-sheet form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.share-sheet form button {
  flex: none;
  font-family: var(--semibold-font);
  font-weight: 600;
}
.share-sheet .page {
  margin-top: 12px;
  overflow: clip;
  border-radius: 4px;
  box-shadow: 0 1px 6px #0003;
}
.share-sheet iframe {
  border: 0;
  background: #fff;
  transform-origin: 0 0;
}
.share-sheet .action {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-top: 16px;
  padding: 15px 16px;
  border-radius: 10px;
  background: var(--cell);
  color: var(--label);
  text-align: start;
  text-decoration: none;
}
.share-sheet .action:active {
  background: var(--pressed);
}

/* The calendar's `color` is the accent colour. */
.system-calendar.rdp-root {
  --rdp-accent-color: currentColor;
  --rdp-day_button-width: 38px;
  --rdp-day_button-height: 38px;
  --rdp-disabled-opacity: 0.3;
  --rdp-weekday-opacity: 1;
  box-sizing: border-box;
  padding: 0 8px 8px;
  width: 100%;
}
.system-calendar .rdp-months,
.system-calendar .rdp-month,
.system-calendar .rdp-month_grid {
  width: 100%;
  max-width: none;
  table-layout: fixed;
}
.system-calendar .rdp-month_caption {
  padding-inline-start: 8px;
  color: var(--label);
  font-size: inherit;
  font-family: var(--semibold-font);
  font-weight: 600;
}
.system-calendar .rdp-weekday {
  color: var(--secondary-label);
  font-size: 12px;
  font-family: var(--semibold-font);
  font-weight: 600;
  text-transform: uppercase;
}
.system-calendar .rdp-day {
  padding: 0;
}
.system-calendar .rdp-day:not(.rdp-selected, .rdp-today) {
  color: var(--label);
}
.system-calendar .rdp-day_button {
  margin: auto;
  border: 0;
}
.system-calendar .rdp-selected .rdp-day_button {
  border: 0;
  background: color-mix(in srgb, currentColor 16%, transparent);
}
