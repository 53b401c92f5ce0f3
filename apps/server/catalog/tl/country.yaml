code: "TL"
name: Timor-Leste
cover: island-beach
summary: "Superb reefs off Atauro, coffee-growing mountains and very few other travellers. Roads are slow, rooms cost more than in Indonesia, and almost everything is paid for in US dollar notes."
currency: USD
mainDestinationId: dili
language: Tetum and Portuguese
plugTypes: [C, E, F, I]
voltage: 220
emergencyNumbers:
  - { service: police, number: "112" }
  - { service: ambulance, number: "110" }
  - { service: fire, number: "115" }
phrases:
  - english: "Good morning"
    local: "Bondia"
    pronunciation: "bon-DEE-ah"
  - english: "Good afternoon"
    local: "Botarde"
    pronunciation: "boh-TAR-deh"
  - english: "Good evening"
    local: "Bonoite"
    pronunciation: "boh-NOY-teh"
  - english: "How are you?"
    local: "Di'ak ka lae?"
    pronunciation: "DEE-ak kah lai"
  - english: "I'm fine"
    local: "Di'ak"
    pronunciation: "DEE-ak"
  - english: "Thank you"
    local: "Obrigadu / Obrigada"
    pronunciation: "oh-bree-GAH-doo (men) / oh-bree-GAH-dah (women)"
  - english: "Please"
    local: "Favór ida"
    pronunciation: "fah-VOR EE-dah"
  - english: "Excuse me"
    local: "Kolisensa"
    pronunciation: "koh-lee-SEN-sah"
  - english: "Sorry"
    local: "Deskulpa"
    pronunciation: "des-KOOL-pah"
  - english: "Yes"
    local: "Sin"
    pronunciation: "seen"
  - english: "No"
    local: "Lae"
    pronunciation: "lai"
  - english: "I don't understand"
    local: "Ha'u la komprende"
    pronunciation: "how lah kom-PREN-deh"
  - english: "How much is it?"
    local: "Folin hira?"
    pronunciation: "FOH-lin HEE-rah"
  - english: "Too expensive"
    local: "Karun liu"
    pronunciation: "KAH-roon LEE-oo"
  - english: "I don't eat meat"
    local: "Ha'u la han na'an"
    pronunciation: "how lah hahn NAH-an"
  - english: "I'd like some water"
    local: "Ha'u hakarak hemu bee"
    pronunciation: "how hah-KAH-rak HEH-moo beh"
  - english: "Where is the toilet?"
    local: "Sintina iha ne'ebé?"
    pronunciation: "sin-TEE-nah EE-hah neh-BEH"
  - english: "Stop here"
    local: "Para iha ne'e"
    pronunciation: "PAH-rah EE-hah NEH-eh"
  - english: "May I take a photo?"
    local: "Ha'u bele hasai foto?"
    pronunciation: "how BEH-leh hah-SAI FOH-toh"
  - english: "Are there crocodiles?"
    local: "Iha lafaek ka lae?"
    pronunciation: "EE-hah lah-FAH-ek kah lai"
  - english: "Help me!"
    local: "Ajuda ha'u!"
    pronunciation: "ah-ZHOO-dah how"
  - english: "I need a doctor"
    local: "Ha'u presiza doutór"
    pronunciation: "how preh-SEE-zah doh-TOR"
holidayNotes:
  - match: ["Good Friday"]
    name: Easter
    note: "Most businesses close, and few buses or boats run until Easter Monday. Draw cash in Dili beforehand."
  - match: ["All Saints", "All Souls"]
    name: All Saints' and All Souls' Days
    note: "Dili empties as families return to their villages. Buses are packed just before and scarce on both days."
  - match: ["Restoration of Independence", "Proclamation of Independence"]
    name: Independence celebrations
    note: "Banks and offices close, and ceremonies can fill every room in the host town. Reconfirm boats to Atauro."
  - match: ["Christmas Day"]
    name: Christmas
    note: "Transport is thin until New Year and some guesthouses and dive shops close. Rain can also cut mountain roads."
sources:
  - name: "Timor-Leste tourism site, travel tips"
    url: "https://www.timorleste.tl/plan-your-trip/timor-travel-tips/"
  - name: "Visit East Timor, on visas"
    url: "https://visiteasttimor.com/good-to-know/visa-immigration"
  - name: "Jubento's Timor Adventure, on money and phones"
    url: "https://www.jubentostimoradventure.com/visit"
  - name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/timor-leste/getting-help"
