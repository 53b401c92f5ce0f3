officialUrl: https://www.thaievisa.go.th/
passportValidityMonths: 6
arrivalCard:
  name: Thailand Digital Arrival Card (TDAC)
  url: https://tdac.immigration.go.th/
  opensDaysBefore: 3
  note: "Free, and compulsory for every entry by air, land or sea."
  source:
    name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/thailand/entry-requirements"
    date: "2026-11-23"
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
        "IL",
        "JP",
        "PH",
      ]
    kind: visaFree
    maxStayDays: 30
    note: "Cut from 60 days on 15 September 2026. For tourism only, with at most two visa-free land entries per calendar year."
    source:
      name: "Tourism Authority of Thailand (second-hand)"
      url: "https://www.tatnews.org/2026/09/thailand-introduces-new-30-day-and-15-day-visa-exemption-rules-from-15-september/"
      date: "2026-09-01"
  - passports: ["SG", "MY", "ID"]
    kind: visaFree
    maxStayDays: 30
    note: "The limit of two land entries a year does not apply to your passport."
    source:
      name: "Tourism Authority of Thailand (second-hand)"
      url: "https://www.tatnews.org/2026/09/thailand-introduces-new-30-day-and-15-day-visa-exemption-rules-from-15-september/"
      date: "2026-09-01"
  - passports: ["BR", "AR", "CL", "KR"]
    kind: visaFree
    maxStayDays: 90
    note: "Under a bilateral agreement. Check that your stamp gives the full period."
    isEstimate: true
  - passports: ["VN"]
    kind: visaFree
    maxStayDays: 30
    isEstimate: true
  - passports: ["MX"]
    kind: eVisa
    maxStayDays: 60
    feeUsd: 40
    note: "Mexico is not on the exemption list of September 2026. Apply online a few weeks ahead; the fee varies by embassy."
    isEstimate: true
