officialUrl: https://www.imi.gov.my
passportValidityMonths: 6
arrivalCard:
  name: Malaysia Digital Arrival Card (MDAC)
  url: https://imigresen-online.imi.gov.my/mdac/main
  opensDaysBefore: 3
  note: "Free and compulsory, at land borders too. Singapore citizens are exempt."
  source:
    name: "Immigration Department of Malaysia (second-hand)"
    url: "https://imigresen-online.imi.gov.my/mdac/main"
    date: "2026-07-22"
rules:
  - passports: ["US", "GB", "CA", "AU", "DE", "FR"]
    kind: visaFree
    maxStayDays: 90
    note: "Sabah and Sarawak run their own passport checks and may give a shorter stay."
    source:
      name: "Immigration Department of Malaysia (second-hand)"
      url: "https://www.imi.gov.my"
      date: "2026-07-22"
  - passports:
      [
        "IE",
        "NZ",
        "ZA",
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
        "BR",
        "AR",
        "JP",
        "KR",
      ]
    kind: visaFree
    maxStayDays: 90
    note: "Sabah and Sarawak run their own passport checks and may give a shorter stay."
    isEstimate: true
  - passports: ["CL", "MX", "SG", "TH", "ID", "PH", "VN"]
    kind: visaFree
    maxStayDays: 30
    isEstimate: true
  - passports: ["IL"]
    kind: visaRequired
    note: "Malaysia does not admit tourists on Israeli passports. Avoid flights that connect there too."
    isEstimate: true
