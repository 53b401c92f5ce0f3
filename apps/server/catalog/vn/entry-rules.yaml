officialUrl: https://evisa.gov.vn/
passportValidityMonths: 6
arrivalCard:
  name: Pre-Arrival Information
  url: https://prearrival.immigration.gov.vn/
  opensDaysBefore: 3
  note: "Free, and used at the main international airports. Official advice differs on whether it is compulsory, so file it if you fly in."
  source:
    name: "US State Department country information (second-hand)"
    url: "https://travel.state.gov/content/travel/en/international-travel/International-Travel-Country-Information-Pages/Vietnam.html"
    date: "2026-10-14"
rules:
  - passports: ["GB"]
    kind: visaFree
    maxStayDays: 45
    note: "Check the date on your stamp before you leave the desk. For a longer stay, get the 90-day e-visa before you arrive."
    source:
      name: "UK Foreign Office travel advice (second-hand)"
      url: "https://www.gov.uk/foreign-travel-advice/vietnam/entry-requirements"
      date: "2026-11-24"
  - passports: ["DE", "FR", "IT", "ES", "SE", "NO", "DK", "FI", "JP", "KR"]
    kind: visaFree
    maxStayDays: 45
    note: "The exemption runs until March 2028. For a longer stay, get the 90-day e-visa before you arrive."
    source:
      name: "Viet Nam News"
      url: "https://vietnamnews.vn/society/1723333/visa-exemptions-for-12-more-countries-take-effect-tomorrow.html"
      date: "2025-08-14"
  - passports: ["NL", "BE", "CH", "PL", "CZ"]
    kind: visaFree
    maxStayDays: 45
    note: "For tourism, until 14 August 2028. For a longer stay, get the 90-day e-visa before you arrive."
    source:
      name: "Viet Nam News"
      url: "https://vietnamnews.vn/society/1723333/visa-exemptions-for-12-more-countries-take-effect-tomorrow.html"
      date: "2025-08-14"
  - passports: ["US"]
    kind: eVisa
    maxStayDays: 90
    feeUsd: 25
    note: "US$50 for multiple entry. Apply about two weeks ahead, use the ports named in your application and carry a printout."
    source:
      name: "US Embassy in Vietnam (second-hand)"
      url: "https://vn.usembassy.gov/vietnamese-visas-and-entry-exit/"
      date: "2026-10-12"
  - passports: ["IE", "CA", "AU", "NZ", "ZA", "AT", "PT", "IL", "BR", "AR", "MX"]
    kind: eVisa
    maxStayDays: 90
    feeUsd: 25
    note: "US$50 for multiple entry. Apply about two weeks ahead and carry a printout. Land borders issue no visas."
    source:
      name: "Mekonging"
      url: "https://github.com/SamuelLClemens/Mekonging"
      date: "2026-12-17"
    isEstimate: true
  - passports: ["CL"]
    kind: visaFree
    maxStayDays: 90
    source:
      name: "Mekonging"
      url: "https://github.com/SamuelLClemens/Mekonging"
      date: "2026-12-17"
    isEstimate: true
  - passports: ["SG", "MY", "TH"]
    kind: visaFree
    maxStayDays: 30
    source:
      name: "Mekonging"
      url: "https://github.com/SamuelLClemens/Mekonging"
      date: "2026-12-17"
    isEstimate: true
  - passports: ["ID"]
    kind: visaFree
    maxStayDays: 14
    note: "Some listings give 30 days. Plan on 14 unless the embassy confirms more."
    source:
      name: "Mekonging"
      url: "https://github.com/SamuelLClemens/Mekonging"
      date: "2026-12-17"
    isEstimate: true
  - passports: ["PH"]
    kind: visaFree
    maxStayDays: 21
    source:
      name: "Mekonging"
      url: "https://github.com/SamuelLClemens/Mekonging"
      date: "2026-12-17"
    isEstimate: true
