officialUrl: https://laoevisa.gov.la/
passportValidityMonths: 6
arrivalCard:
  name: Lao Digital Immigration Form (LDIF)
  url: https://www.immigration.gov.la/
  opensDaysBefore: 3
  note: "Free. Needed on both arrival and departure at Vientiane, Luang Prabang and Pakse airports and the Nong Khai bridge; other borders may follow."
  source:
    name: "Lao Department of Immigration (second-hand)"
    url: "https://immigration.gov.la/en/news-detail/submit-arrival-or-departure-digital-card"
    date: "2026-08"
rules:
  - passports: ["GB"]
    kind: eVisaOrVisaOnArrival
    maxStayDays: 30
    feeUsd: 40
    note: "About US$40 in cash on arrival, or about US$50 online. Each works only at certain borders; coming overland from Vietnam, get a consular visa unless you cross at Lao Bao."
    source:
      name: "UK Foreign Office travel advice (second-hand)"
      url: "https://www.gov.uk/foreign-travel-advice/laos/entry-requirements"
      date: "2026-11-24"
    isEstimate: true
  - passports: ["US", "IE", "CA", "AU", "NZ", "ZA", "DE", "FR", "NL", "BE", "AT", "IT", "ES", "PT", "SE", "NO", "DK", "FI", "PL", "CZ", "IL", "BR", "AR", "CL", "MX"]
    kind: eVisaOrVisaOnArrival
    maxStayDays: 30
    feeUsd: 40
    note: "About US$40 in cash on arrival, or about US$50 online. Each works only at certain borders; coming overland from Vietnam, get a consular visa unless you cross at Lao Bao."
    source:
      name: "Mekonging"
      url: "https://github.com/SamuelLClemens/Mekonging"
      date: "2026-07-08"
    isEstimate: true
  - passports: ["CH", "JP"]
    kind: visaFree
    maxStayDays: 15
    note: "For a longer stay, get a 30-day tourist visa instead."
    isEstimate: true
  - passports: ["KR", "SG", "MY", "TH", "ID", "PH", "VN"]
    kind: visaFree
    maxStayDays: 30
    isEstimate: true
