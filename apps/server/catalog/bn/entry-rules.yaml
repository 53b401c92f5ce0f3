officialUrl: https://www.mfa.gov.bn/Pages/visa-information.aspx
passportValidityMonths: 6
arrivalCard:
  name: Brunei E-Arrival Card
  url: https://www.imm.gov.bn/
  note: "Compulsory. Fill it in before you reach the border, while you still have a connection."
  source:
    name: "Brunei Immigration Department (second-hand)"
    url: "https://www.imm.gov.bn/"
rules:
  - passports: ["US", "DE", "FR"]
    kind: visaFree
    maxStayDays: 90
    source:
      name: "World Travel Guide"
      url: "https://worldtravelguide.net/guides/asia/brunei/passport-visa"
    isEstimate: true
  - passports: ["GB", "IE", "NL", "BE", "CH", "AT", "IT", "ES", "PT", "SE", "NO", "DK", "FI", "PL", "CZ"]
    kind: visaFree
    maxStayDays: 90
    isEstimate: true
  - passports: ["NZ", "JP", "KR", "SG", "MY"]
    kind: visaFree
    maxStayDays: 30
    isEstimate: true
  - passports: ["CA"]
    kind: visaFree
    maxStayDays: 14
    note: "Some listings give Canadians longer. Go by your stamp."
    source:
      name: "World Travel Guide"
      url: "https://worldtravelguide.net/guides/asia/brunei/passport-visa"
    isEstimate: true
  - passports: ["TH", "ID", "PH", "VN"]
    kind: visaFree
    maxStayDays: 14
    isEstimate: true
  - passports: ["AU"]
    kind: visaOnArrival
    maxStayDays: 30
    feeUsd: 16
    note: "About B$20 in cash for one entry. Ask for multiple entry if your bus to Sabah leaves and re-enters Brunei."
    source:
      name: "Traveltill"
      url: "https://traveltill.com/destination/Brunei/how-to-get-there.php"
    isEstimate: true
  - passports: ["ZA", "BR", "AR", "CL", "MX"]
    kind: visaRequired
    note: "Apply at a Brunei mission before you travel, even if you are only passing through by bus."
    isEstimate: true
  - passports: ["IL"]
    kind: visaRequired
    note: "Brunei does not admit tourists on Israeli passports."
    isEstimate: true
