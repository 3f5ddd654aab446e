import type { Paper } from '@health/domain/doctor/reportForm';
import { markup, type Markup } from './markup';
import { PAGE_MARGIN_PT } from './paper';

/**
 * Uses no colour or background fill, because reports are printed, faxed and scanned in black and white.
 * The `-webkit-touch-callout` query matches only iOS, where expo-print applies the page margins itself.
 */
export const renderStylesheet = (paper: Paper): Markup => markup`<style>
@page {
  size: ${paper};
  margin: ${PAGE_MARGIN_PT}pt;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt Helvetica, Arial, sans-serif; }
}
@supports (-webkit-touch-callout: none) { @page { margin: 0; } }
html { color-scheme: only light; }
* { box-sizing: border-box; margin: 0; }
body { color: #000; font: 9.5pt/1.3 Helvetica, Roboto, Arial, sans-serif; font-variant-numeric: tabular-nums; }
header { display: flex; justify-content: space-between; gap: 16pt; padding-bottom: 6pt; border-bottom: 1.5pt solid; }
header .patient { max-width: 45%; text-align: right; overflow-wrap: anywhere; }
header .lead { font-size: 11.5pt; }
.blank { display: inline-block; width: 130pt; border-bottom: 0.5pt solid; }
h1 { font-size: 17pt; line-height: 1.15; }
h2 { margin: 11pt 0 3pt; font-size: 11.5pt; break-after: avoid; }
h2 small { font-size: 9pt; font-weight: normal; }
p + p, table + p, p + svg, table + svg, section + .entries { margin-top: 3pt; }
header p + p { margin-top: 0; }
.fine { font-size: 8pt; }
.method { margin-top: 9pt; padding-top: 4pt; border-top: 0.5pt solid; }
.whole, tr, .log tbody, .entries li { break-inside: avoid; }
.new-page { break-before: page; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 2pt 8pt 2pt 0; text-align: left; vertical-align: top; font-weight: normal; }
tr > :last-child { padding-right: 0; }
thead th { border-bottom: 0.75pt solid; font-size: 8.5pt; font-weight: bold; vertical-align: bottom; }
tbody th, tbody td { border-bottom: 0.25pt solid #999; }
.figures tr > :not(:first-child) { text-align: right; white-space: nowrap; }
.figures tbody th { overflow-wrap: anywhere; }
.week { display: flex; border: 1pt solid; }
.week > div { flex: 1 1 auto; padding: 5pt 9pt; }
.week > div + div { border-left: 0.25pt solid #999; }
.week p + p { margin-top: 0; }
.week .average { font-size: 15pt; line-height: 25pt; font-weight: bold; }
.week > :first-child .average { font-size: 22pt; }
.days { margin-top: 4pt; table-layout: fixed; }
.nowrap { white-space: nowrap; }
.log { table-layout: fixed; font-size: 9pt; }
.log .date { width: 76pt; }
.log .time { width: 52pt; }
.log .mean { width: 46pt; }
.log .readings { width: 124pt; }
.log .source { width: 52pt; }
.log .title td { padding-top: 8pt; font-size: 8pt; vertical-align: bottom; text-align: right; overflow-wrap: anywhere; }
.log .title td:first-child { font-size: 10pt; font-weight: bold; text-align: left; }
.log tbody th, .log tbody td { border-bottom: none; }
.log tbody { border-bottom: 0.25pt solid #999; }
.log tbody td:last-child { white-space: pre-line; overflow-wrap: anywhere; }
.entries { padding: 0; font-size: 0; }
.entries li { display: inline-block; width: 33.3%; padding: 2pt 8pt 2pt 0; border-top: 0.25pt solid #999; font-size: 9pt; vertical-align: top; white-space: pre-line; overflow-wrap: anywhere; }
svg { display: block; width: 100%; height: auto; font-size: 8px; }
svg text { paint-order: stroke; stroke: #fff; stroke-width: 2px; }
.grid { stroke: #bbb; stroke-width: 0.4; }
.trace, .spread, .guide { fill: none; stroke: #000; stroke-width: 0.6; }
.spread { stroke: #777; }
.guide { stroke-width: 0.8; stroke-dasharray: 4 2.5; }
.marker { stroke: #000; stroke-width: 0.8; stroke-dasharray: 1 1.5; }
.dot { fill: #000; stroke: #000; stroke-width: 0.8; }
.hollow { fill: #fff; }
</style>`;
