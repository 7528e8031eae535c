export const certificate = {
  "heading": "Certificate of pedigree",
  "plannedLitterHeading": "Pedigree of a planned litter",
  "statement": "I certify that this pedigree is correct to the best of my knowledge.",
  "plannedLitterStatement": "This litter is planned and has not been born yet.",
  "issuerNote": "Issued by the breeder, not by a registry.",
  "soldTo": "Sold to",
  "preparedFor": "Prepared for",
  "signature": "Signature",
  "date": "Date",
  "grandparents": {
    "sire": "Grandsire",
    "dam": "Granddam"
  },
  "ancestor": {
    "registrationNo": "Reg. {{registrationNo}}",
    "born": "Born {{birthDate, date}}",
    "died": "Died {{deathDate, date}}"
  },
  "export": {
    "title": "Pedigree certificate",
    "preview": "Preview of the certificate for {{name}}",
    "knownAncestors": "{{knownCount, number}} of {{totalCount, number}} ancestors known",
    "generations": "Generations",
    "detailHints": {
      "3": "Every ancestor is printed in full.",
      "4": "Generation 4 shows names and registration numbers.",
      "5": "Generation 5 shows names only."
    },
    "paperSize": "Paper size",
    "paperSizes": {
      "a4": "A4",
      "letter": "US Letter"
    },
    "share": "Share PDF",
    "sharing": "Creating PDF…",
    "failureTitle": "The PDF was not shared",
    "overflowTitle": "Too much text for one page",
    "overflowMessage": "Choose fewer generations, or shorten the longest breeds and colours.",
    "fallbackFileName": "Pedigree"
  },
  "profile": {
    "title": "Breeder profile",
    "emptyHint": "Add your name and contact details",
    "hint": "Printed at the top of every certificate. Leave out anything you would rather not share.",
    "kennelName": "Kennel, stud or farm name",
    "breederName": "Your name",
    "breederAddress": "Address",
    "breederContact": "Phone, email or website"
  }
};
