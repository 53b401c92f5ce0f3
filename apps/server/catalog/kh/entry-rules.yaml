officialUrl: https://www.evisa.gov.kh/
passportValidityMonths: 6
arrivalCard:
  name: Cambodia e-Arrival
  url: https://arrival.gov.kh/
  opensDaysBefore: 7
  note: "Free, and compulsory if you fly in. Land borders were still using paper forms in August 2026."
  source:
    name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/cambodia/entry-requirements"
    date: "2026-11-24"
rules:
  - passports: ["GB"]
    kind: eVisaOrVisaOnArrival
    maxStayDays: 30
    feeUsd: 30
    note: "Bring dollars and a photo, or apply online at least four days ahead. The e-visa is not accepted from Ha Tien or on the Chau Doc boat."
    source:
      name: "UK Foreign Office travel advice (second-hand)"
      url: "https://www.gov.uk/foreign-travel-advice/cambodia/entry-requirements"
      date: "2026-11-24"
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
        "IL",
        "BR",
        "AR",
        "CL",
        "MX",
        "JP",
        "KR",
      ]
    kind: eVisaOrVisaOnArrival
    maxStayDays: 30
    feeUsd: 30
    note: "Bring dollars and a photo, or apply online at least four days ahead. The e-visa is not accepted from Ha Tien or on the Chau Doc boat."
    source:
      name: "Mekonging"
      url: "https://github.com/SamuelLClemens/Mekonging"
      date: "2026-12-17"
    isEstimate: true
  - passports: ["SG", "MY", "ID", "PH", "VN"]
    kind: visaFree
    maxStayDays: 30
    source:
      name: "Cambodian foreign ministry, via Mekonging"
      url: "https://www.mfaic.gov.kh/en/2025-03-26-visa-exemption-list-of-visa-exemption-between-cambodia-and-other-countries-15-22-56"
      date: "2026-10-20"
  - passports: ["TH"]
    kind: visaFree
    maxStayDays: 14
    note: "The land border is closed, and reported stays range from 7 to 60 days during the dispute. Ask the embassy before you fly."
    isEstimate: true
