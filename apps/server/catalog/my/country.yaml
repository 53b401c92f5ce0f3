code: "MY"
name: Malaysia
cover: jungle-waterfall
summary: "Malay, Chinese and Indian cooking on one street, quick trains up the west coast, tea hills, reef islands and Borneo's rainforest. English is widely spoken and most Western visitors get 90 days."
currency: MYR
mainDestinationId: kuala-lumpur
language: Malay
plugTypes: [G]
voltage: 230
emergencyNumbers:
  - { service: police, number: "999" }
  - { service: ambulance, number: "999" }
  - { service: fire, number: "994" }
phrases:
  - english: "Hello, how are you?"
    local: "Apa khabar?"
    pronunciation: "AH-puh KAH-bar"
  - english: "Good morning"
    local: "Selamat pagi"
    pronunciation: "suh-LAH-mat PAH-ghee"
  - english: "Thank you"
    local: "Terima kasih"
    pronunciation: "tuh-REE-muh KAH-seh"
  - english: "Sorry / excuse me"
    local: "Maaf"
    pronunciation: "mah-AHF"
  - english: "Yes"
    local: "Ya"
    pronunciation: "yah"
  - english: "No"
    local: "Tidak"
    pronunciation: "TEE-dah"
  - english: "I don't understand"
    local: "Saya tak faham"
    pronunciation: "SAH-yuh tah FAH-ham"
  - english: "How much is it?"
    local: "Berapa harganya?"
    pronunciation: "buh-RAH-puh HAR-guh-nyuh"
  - english: "Too expensive"
    local: "Mahal sangat"
    pronunciation: "MAH-hal SAH-ngat"
  - english: "The bill, please"
    local: "Tolong kira"
    pronunciation: "TOH-long KEE-ruh"
  - english: "Delicious"
    local: "Sedap"
    pronunciation: "suh-DAP"
  - english: "I don't eat meat or fish"
    local: "Saya tak makan daging, ayam atau ikan"
    pronunciation: "SAH-yuh tah MAH-kan DAH-ging, AH-yam AH-tow EE-kan"
  - english: "Not spicy"
    local: "Tak nak pedas"
    pronunciation: "tah nah puh-DAS"
  - english: "Less sweet"
    local: "Kurang manis"
    pronunciation: "KOO-rang MAH-nis"
  - english: "To take away"
    local: "Bungkus"
    pronunciation: "BOONG-koos"
  - english: "I'm allergic to peanuts"
    local: "Saya alah kepada kacang tanah"
    pronunciation: "SAH-yuh AH-lah kuh-PAH-duh KAH-chang TAH-nah"
  - english: "Plain water"
    local: "Air kosong"
    pronunciation: "AH-yer KOH-song"
  - english: "Where is the toilet?"
    local: "Tandas di mana?"
    pronunciation: "TAN-das dee MAH-nuh"
  - english: "Where is the bus station?"
    local: "Stesen bas di mana?"
    pronunciation: "STAY-sen bas dee MAH-nuh"
  - english: "Stop here"
    local: "Berhenti di sini"
    pronunciation: "ber-HEN-tee dee SEE-nee"
  - english: "Help!"
    local: "Tolong!"
    pronunciation: "TOH-long"
  - english: "I need a doctor"
    local: "Saya perlukan doktor"
    pronunciation: "SAH-yuh per-LOO-kan DOK-tor"
holidayNotes:
  - match: ["Eid al-Fitr"]
    name: Hari Raya Aidilfitri
    note: "The country heads home at the end of Ramadan. Trains and buses sell out weeks ahead, motorways jam and many Malay-run businesses close for a week."
  - match: ["Chinese New Year"]
    name: Chinese New Year
    note: "Transport and the Singapore border are packed, and many hawkers in Penang, Ipoh and Malacca close for several days. Book seats and rooms early."
  - match: ["Eid al-Adha"]
    name: Hari Raya Haji
    note: "Buses to the east coast fill, and much of Kelantan and Terengganu closes for two days. Reconfirm boats to the Perhentians."
sources:
  - name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/malaysia"
    date: "2026-10-25"
  - name: "Immigration Department of Malaysia (second-hand)"
    url: "https://www.imi.gov.my"
    date: "2026-07-22"
