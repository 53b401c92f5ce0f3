code: "ID"
name: Indonesia
cover: volcano
summary: "Take trains across Java for temples and volcano sunrises, then ferries east through Bali and Lombok towards Komodo. Distances are huge, so give a 30-day visa to two or three islands."
currency: IDR
mainDestinationId: ubud
language: Indonesian
plugTypes: [C, F]
voltage: 230
emergencyNumbers:
  - { service: general, number: "112" }
  - { service: police, number: "110" }
  - { service: ambulance, number: "118" }
phrases:
  - english: "Hello"
    local: "Halo"
    pronunciation: "HAH-loh"
  - english: "Good morning"
    local: "Selamat pagi"
    pronunciation: "suh-LAH-mat PAH-ghee"
  - english: "Thank you"
    local: "Terima kasih"
    pronunciation: "tuh-REE-mah KAH-see"
  - english: "Excuse me"
    local: "Permisi"
    pronunciation: "per-MEE-see"
  - english: "Sorry"
    local: "Maaf"
    pronunciation: "mah-AHF"
  - english: "Yes"
    local: "Ya"
    pronunciation: "yah"
  - english: "No"
    local: "Tidak"
    pronunciation: "TEE-dah"
  - english: "I don't understand"
    local: "Saya tidak mengerti"
    pronunciation: "SAH-yah TEE-dah muh-NGER-tee"
  - english: "How much is it?"
    local: "Berapa harganya?"
    pronunciation: "buh-RAH-pah har-GAH-nyah"
  - english: "Too expensive"
    local: "Terlalu mahal"
    pronunciation: "ter-LAH-loo MAH-hal"
  - english: "The bill, please"
    local: "Minta bon"
    pronunciation: "MIN-tah bon"
  - english: "Delicious"
    local: "Enak"
    pronunciation: "EH-nah"
  - english: "I don't eat meat or fish"
    local: "Saya tidak makan daging, ayam atau ikan"
    pronunciation: "SAH-yah TEE-dah MAH-kan DAH-ging, AH-yam AH-tow EE-kan"
  - english: "Not spicy"
    local: "Tidak pedas"
    pronunciation: "TEE-dah puh-DAS"
  - english: "I'm allergic to peanuts"
    local: "Saya alergi kacang tanah"
    pronunciation: "SAH-yah ah-LER-ghee KAH-chang TAH-nah"
  - english: "Drinking water"
    local: "Air minum"
    pronunciation: "AH-eer MEE-noom"
  - english: "Where is the toilet?"
    local: "Di mana toilet?"
    pronunciation: "dee MAH-nah TOY-let"
  - english: "Where is the harbour?"
    local: "Di mana pelabuhan?"
    pronunciation: "dee MAH-nah puh-lah-BOO-han"
  - english: "What time does it leave?"
    local: "Berangkat jam berapa?"
    pronunciation: "buh-RANG-kat jahm buh-RAH-pah"
  - english: "Stop here (on a minibus)"
    local: "Kiri!"
    pronunciation: "KEE-ree"
  - english: "Help!"
    local: "Tolong!"
    pronunciation: "TOH-long"
  - english: "I need a doctor"
    local: "Saya perlu dokter"
    pronunciation: "SAH-yah per-LOO DOK-ter"
holidayNotes:
  - match: ["Day of Silence"]
    name: Nyepi
    note: "Bali and Nusa Penida shut completely for 24 hours from 06:00, including the airport, ports and roads. You must stay inside your accommodation, so arrive a day early and get food and cash. Other islands carry on."
  - match: ["Eid al-Fitr"]
    name: Lebaran
    note: "Tens of millions travel home at the end of Ramadan. Trains, ferries and flights sell out for a week either side, above all on Java, and many small businesses close. Book as soon as sales open, or stay put."
  - match: ["Vesak"]
    name: Waisak
    note: "Pilgrims gather at Borobudur, which limits ordinary visits. Rooms there and in Yogyakarta fill early."
  - match: ["Christmas Day"]
    name: Christmas and New Year
    note: "Trains and the Java to Bali ferry are crowded until early January, and Bali's room rates and traffic peak."
sources:
  - name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/indonesia"
    date: "2026-11-12"
  - name: "US State Department travel advisory (second-hand)"
    url: "https://travel.state.gov/en/international-travel/travel-advisories/indonesia.html"
    date: "2026-10-13"
  - name: "Bali provincial government, on the tourist levy (second-hand)"
    url: "https://lovebali.baliprov.go.id/faq"
    date: "2026-10-13"
  - name: "DDTC News, on phone registration"
    url: "https://news-lite.ddtc.co.id/turis-asing-tinggal-di-indonesia-kurang-90-hari-perlu-daftar-imei-44667"
    date: "2023-01-02"
