officialUrl: https://evisa.imigrasi.go.id/
passportValidityMonths: 6
arrivalCard:
  name: All Indonesia
  url: https://allindonesia.imigrasi.go.id/
  opensDaysBefore: 3
  note: "One free, compulsory form for immigration, customs and health. Bali's Rp150,000 tourist levy is paid separately."
  source:
    name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/indonesia/entry-requirements"
    date: "2026-11-12"
rules:
  - passports: ["GB"]
    kind: eVisaOrVisaOnArrival
    maxStayDays: 30
    feeUsd: 30
    note: "The fee is Rp500,000. You need an onward ticket, and can extend once by 30 days."
    source:
      name: "UK Foreign Office travel advice (second-hand)"
      url: "https://www.gov.uk/foreign-travel-advice/indonesia/entry-requirements"
      date: "2026-11-12"
  - passports: ["US"]
    kind: eVisaOrVisaOnArrival
    maxStayDays: 30
    feeUsd: 30
    note: "The fee is Rp500,000. You need an onward ticket, and can extend once by 30 days."
    source:
      name: "Indonesian Immigration (second-hand)"
      url: "https://evisa.imigrasi.go.id/web/visa-selection"
      date: "2026-10-13"
  - passports:
      [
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
      ]
    kind: eVisaOrVisaOnArrival
    maxStayDays: 30
    feeUsd: 30
    note: "The fee is Rp500,000. You need an onward ticket, and can extend once by 30 days."
    isEstimate: true
  - passports: ["BR", "SG", "MY", "TH", "PH", "VN"]
    kind: visaFree
    maxStayDays: 30
    note: "A visa-free stay cannot be extended. For up to 60 days, buy the visa on arrival instead."
    isEstimate: true
  - passports: ["IL"]
    kind: visaRequired
    note: "There is no visa on arrival. Israeli passports need special approval in advance, so don't book until you have it."
    isEstimate: true
