// Every block has a fixed height, and together with the padding they are 288 mm, so no content adds a page. The
// converters may omit backgrounds, so colour is only in borders and text, and never the only sign of a type.
export const CALENDAR_STYLES = `
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none }
body { width: 210mm; padding: 12mm 12mm 4mm; font: 9pt/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #101828 }
.line { display: flex; align-items: center; justify-content: space-between; white-space: nowrap }
.line > * + * { margin-left: 1.2mm }
.text { flex: 1; min-width: 0; overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
.muted { color: #475467 }
.marker { flex: none; width: 3.9mm; height: 3.5mm; border: 0.35mm solid; border-radius: 0.9mm; font-size: 6.5pt; font-weight: 700; line-height: 2.8mm; text-align: center }

header.line { height: 14mm; align-items: flex-start }
h1 { font-size: 22pt; line-height: 10mm; letter-spacing: -0.3pt }
header .heading { min-width: 0; padding: 0.8mm 0 0 8mm; text-align: right }

.weekdays { display: flex; height: 6mm; font-size: 8pt; font-weight: 700; text-align: center }
.weekdays > * { flex: 1 }
.grid { display: flex; flex-direction: column; height: 168mm; border: 0.4mm solid #101828 }
.week { flex: 1; min-height: 0; display: flex }
.week + .week { border-top: 0.2mm solid #667085 }
.day { flex: 1; min-width: 0; padding: 1mm 1.3mm; overflow: hidden; font-size: 8pt }
.day + .day { border-left: 0.2mm solid #667085 }
.date { height: 5.2mm }
.date b { flex: 1; font-size: 11pt }
.label { font-size: 7pt; font-weight: 700 }
.holiday { color: #B42318 }
.leave { padding: 0.4mm 0.8mm 0; border: 0.2mm solid; border-radius: 0.9mm }
.entry { margin-top: 0.5mm; line-height: 3.5mm }
.entry .times { margin-bottom: 1.2mm; white-space: nowrap }
.holidays { height: 11mm; padding-top: 1.8mm; overflow: hidden; font-size: 7.5pt }

.summary { display: flex; height: 68mm; overflow: hidden }
.summary section { flex: 1; min-width: 0 }
.summary section + section { flex: none; width: 74mm; margin-left: 10mm }
h2 { height: 6mm; border-bottom: 0.4mm solid; font-size: 10pt }
.row { height: 5.5mm; border-bottom: 0.15mm solid #D0D5DD }
.row .count, .row .hours { width: 17mm; text-align: right }
.row .hours { width: 25mm }
.total { border-bottom: 0; font-size: 10pt; font-weight: 700 }
.note { margin-top: 1.5mm; font-size: 7.5pt }
footer { height: 5mm; padding-top: 1mm; overflow: hidden; font-size: 7pt }
`;
