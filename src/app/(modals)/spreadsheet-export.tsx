export { SpreadsheetExportScreen as default } from '../../screens/transfer/spreadsheet-export-screen';
