officialUrl: https://migracao.gov.tl/wp/tourist-visa/
passportValidityMonths: 6
rules:
  - passports: ["DE", "FR", "NL", "BE", "CH", "AT", "IT", "ES", "PT", "SE", "NO", "DK", "FI", "PL", "CZ"]
    kind: visaFree
    maxStayDays: 90
    note: "Up to 90 days in any 180."
    source:
      name: "Visit East Timor"
      url: "https://visiteasttimor.com/good-to-know/visa-immigration"
    isEstimate: true
  - passports: ["US", "GB", "CA", "AU"]
    kind: visaOnArrival
    maxStayDays: 30
    feeUsd: 30
    note: "Pay in US dollar notes at Dili's airport or seaport. To enter by land, get a visa or authorisation beforehand."
    source:
      name: "Travel S Helper"
      url: "https://travelshelper.com/destinations/asia/east-timor/visa-passport-requirements-for-east-timor/"
      date: "2021-09-10"
    isEstimate: true
  - passports: ["IE", "NZ", "ZA", "IL", "BR", "AR", "CL", "MX", "JP", "KR", "PH", "VN"]
    kind: visaOnArrival
    maxStayDays: 30
    feeUsd: 30
    note: "Pay in US dollar notes at Dili's airport or seaport. To enter by land, get a visa or authorisation beforehand."
    isEstimate: true
  - passports: ["SG", "MY", "TH", "ID"]
    kind: visaFree
    maxStayDays: 30
    isEstimate: true
