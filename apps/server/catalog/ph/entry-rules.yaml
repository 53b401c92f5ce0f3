officialUrl: https://evisa.gov.ph/page/policy
passportValidityMonths: 6
arrivalCard:
  name: eTravel
  url: https://etravel.gov.ph/
  opensDaysBefore: 3
  note: "Free and compulsory. Airlines may ask for the QR code at check-in."
  source:
    name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/philippines/entry-requirements"
    date: "2026-11-01"
rules:
  - passports: ["GB"]
    kind: visaFree
    maxStayDays: 30
    note: "You must show an onward ticket. A paid extension adds 29 days."
    source:
      name: "UK Foreign Office travel advice (second-hand)"
      url: "https://www.gov.uk/foreign-travel-advice/philippines/entry-requirements"
      date: "2026-11-01"
  - passports:
      [
        "US",
        "IE",
        "CA",
        "AU",
        "NZ",
        "ZA",
        "DE",
        "FR",
        "NL",
        "BE",
        "CH",
        "AT",
        "IT",
        "ES",
        "PT",
        "SE",
        "NO",
        "DK",
        "FI",
        "PL",
        "CZ",
        "AR",
        "CL",
        "MX",
        "JP",
        "KR",
        "SG",
        "MY",
        "TH",
        "ID",
        "VN",
      ]
    kind: visaFree
    maxStayDays: 30
    note: "You must show an onward ticket. A paid extension adds 29 days."
    isEstimate: true
  - passports: ["BR", "IL"]
    kind: visaFree
    maxStayDays: 59
    note: "You must show an onward ticket."
    isEstimate: true
