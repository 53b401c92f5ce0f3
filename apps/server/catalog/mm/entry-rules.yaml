officialUrl: https://evisa.moip.gov.mm/
passportValidityMonths: 6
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
        "BR",
        "AR",
        "CL",
        "MX",
        "JP",
        "KR",
      ]
    kind: eVisa
    maxStayDays: 28
    feeUsd: 50
    note: "Governments warn against travel because of the civil war. These terms are from 2022 or earlier, so confirm them on the official site."
    source:
      name: "Da Nang Today"
      url: "https://baodanang.vn/english/world/202208/myanmar-issues-new-guidelines-for-tourist-visa-application-3919614/"
      date: "2022-08-09"
    isEstimate: true
  - passports: ["SG"]
    kind: visaFree
    maxStayDays: 30
    note: "Governments warn against travel because of the civil war. Count on the exemption only at international airports."
    isEstimate: true
  - passports: ["MY", "TH", "ID", "PH", "VN"]
    kind: visaFree
    maxStayDays: 14
    note: "Governments warn against travel because of the civil war. Count on the exemption only at international airports."
    isEstimate: true
