import { majorUnits, type Money } from '@hourwell/domain/money';
import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';

export interface PayslipSheet {
  name: string;
  employeeNumber: string;
  payDate: string;
  lines: [label: string, amount: Money][];
  net: Money;
}

const [LEFT, RIGHT] = [48, 547];
const teal = rgb(0.03, 0.45, 0.44);

const amountText = (amount: Money) =>
  majorUnits(amount).toLocaleString('en-GB', { minimumFractionDigits: 2 });

/** A one-page payslip, as a payroll system would send it. The same sheet gives the same bytes. */
export async function payslipPdf({ name, employeeNumber, payDate, lines, net }: PayslipSheet) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const page = pdf.addPage();
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica);
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  let y = 780;

  function line(left: string, right: string, font = regular, size = 15) {
    page.drawText(left, { x: LEFT, y, font, size });
    page.drawText(right, { x: RIGHT - font.widthOfTextAtSize(right, size), y, font, size });
    y -= 28;
  }
  function rule() {
    page.drawLine({ start: { x: LEFT, y: y + 8 }, end: { x: RIGHT, y: y + 8 }, color: teal });
    y -= 24;
  }

  line('Nordvik Energi AB', 'Payslip', bold, 22);
  rule();
  line(name, `Employee number ${employeeNumber}`);
  line('Pay date', payDate);
  rule();
  for (const [label, amount] of lines) line(label, amountText(amount));
  rule();
  line('Net pay', `${amountText(net)} ${net.currency}`, bold, 18);
  return pdf.save();
}
