code: "SG"
name: Singapore
cover: city-skyline
summary: "The end of the overland trail and the region's best flight hub. Beds and beer are dear, but hawker meals, the metro and many gardens cost little, so two or three days need not sink a budget."
currency: SGD
mainDestinationId: singapore
language: English, Mandarin, Malay and Tamil
plugTypes: [G]
voltage: 230
emergencyNumbers:
  - { service: police, number: "999" }
  - { service: ambulance, number: "995" }
  - { service: fire, number: "995" }
phrases:
  - english: "Hello (Mandarin)"
    local: "你好"
    pronunciation: "nee how"
  - english: "Thank you (Mandarin)"
    local: "谢谢"
    pronunciation: "shyeh shyeh"
  - english: "Excuse me (Mandarin)"
    local: "不好意思"
    pronunciation: "boo how ee-suh"
  - english: "How much is it? (Mandarin)"
    local: "多少钱？"
    pronunciation: "dwor shao chyen"
  - english: "I'd like this one (Mandarin)"
    local: "我要这个"
    pronunciation: "wor yao juh guh"
  - english: "Not spicy (Mandarin)"
    local: "不要辣"
    pronunciation: "boo yao lah"
  - english: "I'm vegetarian (Mandarin)"
    local: "我吃素"
    pronunciation: "wor chir soo"
  - english: "I'm allergic to peanuts (Mandarin)"
    local: "我对花生过敏"
    pronunciation: "wor dway hwah-shung gwor-min"
  - english: "To eat here (Mandarin)"
    local: "在这里吃"
    pronunciation: "dzai juh-lee chir"
  - english: "To take away (Mandarin)"
    local: "打包"
    pronunciation: "dah bao"
  - english: "Where is the toilet? (Mandarin)"
    local: "厕所在哪里？"
    pronunciation: "tsuh-swor dzai nah-lee"
  - english: "Thank you (Malay)"
    local: "Terima kasih"
    pronunciation: "tuh-REE-muh KAH-seh"
  - english: "Help! (Malay)"
    local: "Tolong!"
    pronunciation: "TOH-long"
  - english: "Hello (Tamil)"
    local: "வணக்கம்"
    pronunciation: "va-nak-kam"
  - english: "Thank you (Tamil)"
    local: "நன்றி"
    pronunciation: "nan-dree"
  - english: "Coffee with condensed milk"
    local: "Kopi"
    pronunciation: "KOH-pee"
  - english: "Black coffee, no sugar"
    local: "Kopi O kosong"
    pronunciation: "KOH-pee oh KOH-song"
  - english: "Iced milk tea"
    local: "Teh peng"
    pronunciation: "tay peng"
  - english: "Less sweet"
    local: "Siew dai"
    pronunciation: "syoo dai"
  - english: "To reserve a seat (Singlish)"
    local: "Chope"
    pronunciation: "chohp"
  - english: "Delicious, great (Singlish)"
    local: "Shiok"
    pronunciation: "shee-OHK"
holidayNotes:
  - match: ["Chinese New Year"]
    name: Chinese New Year
    note: "Many hawker stalls and small shops close for two days or more. Coaches and trains to Malaysia sell out, and border queues can last hours."
  - match: ["Eid al-Fitr"]
    name: Hari Raya Puasa
    note: "The city stays open, but crossings to Malaysia and ferries to Indonesia are very busy. Book onward travel early."
sources:
  - name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/singapore"
    date: "2026-11-18"
  - name: "Immigration & Checkpoints Authority (second-hand)"
    url: "https://www.ica.gov.sg/enter-transit-depart/entering-singapore/sg-arrival-card"
    date: "2026-08"
