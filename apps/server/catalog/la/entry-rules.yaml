officialUrl: https://laoevisa.gov.la/
passportValidityMonths: 6
arrivalCard:
  name: Lao Digital Immigration Form (LDIF)
  url: https://www.immigration.gov.la/
  opensDaysBefore: 3
  note: "Free. Needed on both arrival and departure at Vientiane, Luang Prabang and Pakse airports and the Nong Khai bridge; other borders may follow."
  source:
    name: "Lao Department of Immigration, via Mekonging"
    url: "https://immigration.gov.la/en/news"
    date: "2026-12-17"
rules:
  - passports:
      [
        "US",
        "GB",
        "IE",
        "CA",
        "AU",
        "NZ",
        "ZA",
        "DE",
        "FR",
        "NL",
        "BE",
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
        "IL",
        "BR",
        "AR",
        "CL",
        "MX",
      ]
    kind: eVisaOrVisaOnArrival
    maxStayDays: 30
    feeUsd: 50
    note: "US$50 online, or about US$40 in cash on arrival. Each works only at certain borders. Overland from Vietnam you need a consular visa, except at Lao Bao, which sells one on arrival."
    source:
      name: "Lao eVisa, via Mekonging"
      url: "https://laoevisa.gov.la/faq"
      date: "2026-12-17"
  - passports: ["CH"]
    kind: visaFree
    maxStayDays: 15
    note: "A visa-free stay cannot be extended. For longer, get a 30-day tourist visa instead."
    source:
      name: "Lao eVisa, via Mekonging"
      url: "https://laoevisa.gov.la/fee-calculator"
      date: "2026-12-17"
  - passports: ["JP", "KR", "SG", "MY", "TH", "ID", "PH", "VN"]
    kind: visaFree
    maxStayDays: 30
    note: "A visa-free stay cannot be extended."
    source:
      name: "Lao eVisa, via Mekonging"
      url: "https://laoevisa.gov.la/fee-calculator"
      date: "2026-12-17"
