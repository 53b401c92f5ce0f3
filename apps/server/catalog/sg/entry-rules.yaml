officialUrl: https://www.ica.gov.sg/enter-transit-depart/entering-singapore
passportValidityMonths: 6
arrivalCard:
  name: SG Arrival Card
  url: https://eservices.ica.gov.sg/sgarrivalcard/
  opensDaysBefore: 3
  note: "Free and compulsory. Your visit pass is sent to the email address you give."
  source:
    name: "Immigration & Checkpoints Authority (second-hand)"
    url: "https://www.ica.gov.sg/enter-transit-depart/entering-singapore/sg-arrival-card"
    date: "2026-08"
rules:
  - passports: ["GB"]
    kind: visaFree
    maxStayDays: 30
    note: "You may be given up to 90 days. Your emailed visit pass shows the last day."
    source:
      name: "UK Foreign Office travel advice (second-hand)"
      url: "https://www.gov.uk/foreign-travel-advice/singapore/entry-requirements"
      date: "2026-11-18"
  - passports:
      [
        "US",
        "IE",
        "AU",
        "NZ",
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
        "KR",
      ]
    kind: visaFree
    maxStayDays: 90
    note: "This is the maximum, and you may be given only 30 days. Your emailed visit pass shows the last day."
    isEstimate: true
  - passports: ["CA", "ZA", "IL", "BR", "AR", "CL", "MX", "JP", "MY", "TH", "ID", "PH", "VN"]
    kind: visaFree
    maxStayDays: 30
    note: "There is no passport stamp. Your emailed visit pass shows the last day."
    isEstimate: true
