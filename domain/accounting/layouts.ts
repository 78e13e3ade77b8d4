import { capitalize, compact } from 'es-toolkit';
import type { CsvCell } from '../core/csv';
import { exact } from '../money/decimal';
import type { ExportDocument, ExportLine } from './exportDocument';
import type { ExportFormat } from './settings';

interface RowInput {
  document: ExportDocument;
  line: ExportLine;
  accountCode: string;
  taxName: string;
  formatDate(date: string): string;
}

export interface Layout {
  headers: string[];
  /** Returns one line's cells by header. A header that is missing gets an empty cell. */
  buildRow(input: RowInput): Record<string, CsvCell>;
  maxDocuments: number;
  /** Includes the header row. */
  maxRows: number;
  allowsNegativeLines: boolean;
  separatesDocuments: boolean;
}

export const MAX_DOCUMENTS_PER_FILE = 5000;

const defaults = {
  maxDocuments: MAX_DOCUMENTS_PER_FILE,
  maxRows: Infinity,
  allowsNegativeLines: true,
  separatesDocuments: false,
};

const truncateText = (text: string, maxLength: number) => [...text].slice(0, maxLength).join('');
const joinLines = (text: string) => text.replace(/\s*[\r\n]+\s*/g, ' ');

/**
 * Importers round quantities and unit prices to 2 decimals and multiply them again. A line that
 * would not survive that exactly is written as 1 × its amount.
 */
function getSafePricing({ qty, sell, net }: ExportLine) {
  const isSafe =
    [qty, sell].every(value => exact(value).decimalPlaces() <= 2) && exact(qty).times(sell).eq(net);
  return isSafe ? { qty, sell } : { qty: '1', sell: net };
}

const plain: Layout = {
  ...defaults,
  headers:
    'Type,Number,Status,Date,Due date,Client,Client email,Job,Reference,Description,Quantity,Unit,Unit price,Line amount,Tax rate,Line tax,Subtotal,Tax,Total,Paid,Balance,Currency'.split(
      ',',
    ),
  buildRow: ({ document, line, formatDate }) => ({
    Type: document.type,
    Number: document.number,
    Status: capitalize(document.status),
    Date: formatDate(document.date),
    'Due date': document.dueDate && formatDate(document.dueDate),
    Client: document.client.name,
    'Client email': document.client.email,
    Job: document.job,
    Reference: document.reference,
    Description: line.description,
    Quantity: line.qty,
    Unit: line.unit,
    'Unit price': line.sell,
    'Line amount': line.net,
    'Tax rate': line.rate,
    'Line tax': line.tax,
    Subtotal: document.subtotal,
    Tax: document.tax,
    Total: document.total,
    Paid: document.amountPaid,
    Balance: document.balance,
    Currency: document.currency,
  }),
};

const xero: Layout = {
  ...defaults,
  maxRows: 500,
  headers:
    '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,Total,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TaxAmount,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme'.split(
      ',',
    ),
  buildRow({ document, line, accountCode, taxName, formatDate }) {
    const address = compact(document.client.address.split(/\r?\n/));
    const { qty, sell } = getSafePricing(line);
    return {
      '*ContactName': joinLines(document.client.name),
      EmailAddress: document.client.email,
      POAddressLine1: address[0],
      POAddressLine2: address[1],
      POAddressLine3: address[2],
      POAddressLine4: address.slice(3).join(', '),
      '*InvoiceNumber': document.number,
      Reference: joinLines(document.reference || document.job),
      '*InvoiceDate': formatDate(document.date),
      '*DueDate': formatDate(document.dueDate ?? document.date),
      Total: document.total,
      '*Description': truncateText(line.description, 4000),
      '*Quantity': qty,
      '*UnitAmount': sell,
      '*AccountCode': accountCode,
      '*TaxType': taxName,
      TaxAmount: line.tax,
      Currency: document.currency,
    };
  },
};

const quickbooks: Layout = {
  ...defaults,
  maxDocuments: 100,
  maxRows: 1000,
  allowsNegativeLines: false,
  headers:
    '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,*ItemTaxCode,ItemTaxAmount'.split(
      ',',
    ),
  buildRow({ document, line, taxName, formatDate }) {
    const { qty, sell } = getSafePricing(line);
    return {
      '*InvoiceNo': document.number,
      '*Customer': joinLines(document.client.name),
      '*InvoiceDate': formatDate(document.date),
      '*DueDate': formatDate(document.dueDate ?? document.date),
      Memo: joinLines(compact([document.job, document.reference]).join(', ')),
      ItemDescription: truncateText(line.description, 4000),
      ItemQuantity: qty,
      ItemRate: sell,
      '*ItemAmount': line.net,
      '*ItemTaxCode': taxName,
      ItemTaxAmount: line.tax,
    };
  },
};

const myob: Layout = {
  ...defaults,
  separatesDocuments: true,
  headers:
    'Co./Last Name,First Name,Invoice No.,Date,Customer PO,Description,Account No.,Amount,Tax Code,Tax Amount'.split(
      ',',
    ),
  buildRow: ({ document, line, accountCode, taxName, formatDate }) => ({
    'Co./Last Name': joinLines(document.client.name),
    'Invoice No.': document.number,
    Date: formatDate(document.date),
    'Customer PO': joinLines(document.reference),
    // The limit is 255, and `formatCsv` may add an apostrophe.
    Description: truncateText(joinLines(line.description), 254),
    'Account No.': accountCode,
    Amount: line.net,
    'Tax Code': taxName,
    'Tax Amount': line.tax,
  }),
};

export const layouts: Record<ExportFormat, Layout> = { plain, xero, quickbooks, myob };
