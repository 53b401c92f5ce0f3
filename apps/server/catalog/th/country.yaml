code: "TH"
name: Thailand
cover: golden-temple
summary: "The easiest place to start, with night trains to the northern hills, islands on two coasts and good food at every hour. Most visitors now get 30 days visa-free, so choose between north and south or plan for a visa."
currency: THB
mainDestinationId: bangkok
language: Thai
plugTypes: [A, B, C, O]
voltage: 220
emergencyNumbers:
  - { service: police, number: "191" }
  - { service: ambulance, number: "1669" }
  - { service: fire, number: "199" }
  - { service: touristPolice, number: "1155" }
phrases:
  - english: "Hello"
    local: "สวัสดีครับ / สวัสดีค่ะ"
    pronunciation: "sa-wat-dee khrap (men) / kha (women)"
  - english: "Thank you"
    local: "ขอบคุณครับ / ขอบคุณค่ะ"
    pronunciation: "khop khun khrap (men) / kha (women)"
  - english: "Sorry / excuse me"
    local: "ขอโทษ"
    pronunciation: "khaw toht"
  - english: "Yes"
    local: "ใช่"
    pronunciation: "chai"
  - english: "No"
    local: "ไม่ใช่"
    pronunciation: "mai chai"
  - english: "I don't want it"
    local: "ไม่เอา"
    pronunciation: "mai ao"
  - english: "Never mind"
    local: "ไม่เป็นไร"
    pronunciation: "mai pen rai"
  - english: "I don't understand"
    local: "ไม่เข้าใจ"
    pronunciation: "mai khao jai"
  - english: "How much is it?"
    local: "เท่าไหร่"
    pronunciation: "tao rai"
  - english: "Too expensive"
    local: "แพงไป"
    pronunciation: "paeng pai"
  - english: "The bill, please"
    local: "เก็บเงินด้วย"
    pronunciation: "gep ngern duay"
  - english: "Delicious"
    local: "อร่อย"
    pronunciation: "a-roy"
  - english: "I eat vegan food"
    local: "กินเจ"
    pronunciation: "gin jay (hard g)"
  - english: "Not spicy"
    local: "ไม่เผ็ด"
    pronunciation: "mai pet"
  - english: "I'm allergic to peanuts"
    local: "แพ้ถั่วลิสง"
    pronunciation: "pae tua li-song"
  - english: "Water, please"
    local: "ขอน้ำเปล่า"
    pronunciation: "khaw nam plao"
  - english: "Where is the toilet?"
    local: "ห้องน้ำอยู่ที่ไหน"
    pronunciation: "hong nam yoo tee nai"
  - english: "Where is the bus station?"
    local: "สถานีขนส่งอยู่ที่ไหน"
    pronunciation: "sa-ta-nee khon song yoo tee nai"
  - english: "Please use the meter"
    local: "ช่วยเปิดมิเตอร์ด้วย"
    pronunciation: "chuay pert mee-ter duay"
  - english: "Stop here"
    local: "จอดตรงนี้"
    pronunciation: "jawt trong nee"
  - english: "Help!"
    local: "ช่วยด้วย"
    pronunciation: "chuay duay"
  - english: "I need a doctor"
    local: "ต้องการหมอ"
    pronunciation: "tong gahn maw"
holidayNotes:
  - match: ["Songkran"]
    name: Songkran
    note: "Thai New Year is a nationwide water fight. Trains and buses sell out weeks ahead and road deaths peak, so book early, stay off scooters and keep your phone and passport in a dry bag."
  - match: ["New Year's Eve", "New Year's Day"]
    name: New Year
    note: "Island prices peak, some hostels set minimum stays and transport out of Bangkok fills. Reserve beds and ferries well ahead."
  - match: ["Makha Bucha", "Visakha Bucha", "Asarnha Bucha", "Buddhist Lent"]
    name: Buddhist holy day
    note: "Shops stop selling alcohol on the holy day itself, many bars close and beach parties may move. Temples hold candlelit processions in the evening."
sources:
  - name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/thailand"
    date: "2026-11-24"
  - name: "Tourism Authority of Thailand (second-hand)"
    url: "https://www.tatnews.org/2026/09/thailand-introduces-new-30-day-and-15-day-visa-exemption-rules-from-15-september/"
    date: "2026-09-01"
  - name: "Mekonging"
    url: "https://github.com/SamuelLClemens/Mekonging"
    date: "2026-07-08"
