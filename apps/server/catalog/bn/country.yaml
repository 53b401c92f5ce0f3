code: "BN"
name: Brunei
cover: jungle-waterfall
summary: "A quiet, alcohol-free sultanate between Sarawak and Sabah, with gilded mosques, a town on stilts and untouched rainforest. Two days cover the capital; read up on its strict laws first."
currency: BND
mainDestinationId: bandar-seri-begawan
language: Malay
plugTypes: [G]
voltage: 240
emergencyNumbers:
  - { service: police, number: "993" }
  - { service: ambulance, number: "991" }
  - { service: fire, number: "995" }
phrases:
  - english: "Hello, how are you?"
    local: "Apa khabar?"
    pronunciation: "AH-pah KAH-bar"
  - english: "Good morning"
    local: "Selamat pagi"
    pronunciation: "suh-LAH-mat PAH-ghee"
  - english: "Thank you"
    local: "Terima kasih"
    pronunciation: "tuh-REE-mah KAH-see"
  - english: "Sorry / excuse me"
    local: "Maaf"
    pronunciation: "mah-AHF"
  - english: "Yes (Brunei Malay)"
    local: "Awu"
    pronunciation: "AH-woo"
  - english: "No (Brunei Malay)"
    local: "Inda"
    pronunciation: "IN-dah"
  - english: "All right then"
    local: "Bah"
    pronunciation: "bah"
  - english: "I don't understand"
    local: "Saya tidak faham"
    pronunciation: "SAH-yah TEE-dah FAH-ham"
  - english: "How much is it?"
    local: "Berapa harganya?"
    pronunciation: "buh-RAH-pah har-GAH-nyah"
  - english: "Delicious (Brunei Malay)"
    local: "Nyaman"
    pronunciation: "NYAH-man"
  - english: "I don't eat meat or fish"
    local: "Saya tidak makan daging, ayam atau ikan"
    pronunciation: "SAH-yah TEE-dah MAH-kan DAH-ging, AH-yam AH-tow EE-kan"
  - english: "I'm allergic to peanuts"
    local: "Saya alah kepada kacang tanah"
    pronunciation: "SAH-yah AH-lah kuh-PAH-dah KAH-chang TAH-nah"
  - english: "To take away"
    local: "Bungkus"
    pronunciation: "BOONG-koos"
  - english: "Plain water"
    local: "Air kosong"
    pronunciation: "AH-yer KOH-song"
  - english: "May I come in?"
    local: "Boleh saya masuk?"
    pronunciation: "BOH-leh SAH-yah MAH-sook"
  - english: "May I take a photo?"
    local: "Boleh saya ambil gambar?"
    pronunciation: "BOH-leh SAH-yah AM-bil GAM-bar"
  - english: "Where is the toilet?"
    local: "Di mana tandas?"
    pronunciation: "dee MAH-nah TAN-das"
  - english: "Where is the jetty?"
    local: "Di mana jeti?"
    pronunciation: "dee MAH-nah JEH-tee"
  - english: "When is the last bus?"
    local: "Pukul berapa bas terakhir?"
    pronunciation: "POO-kool buh-RAH-pah bas ter-AH-keer"
  - english: "Help!"
    local: "Tolong!"
    pronunciation: "TOH-long"
  - english: "I need a doctor"
    local: "Saya perlukan doktor"
    pronunciation: "SAH-yah per-LOO-kan DOK-tor"
holidayNotes:
  - match: ["First Day of Ramadan"]
    name: Start of Ramadan
    note: "For the next month it is an offence for anyone to eat, drink or smoke in public in daylight. Restaurants sell only takeaways until sunset."
  - match: ["Eid al-Fitr"]
    name: Hari Raya Aidilfitri
    note: "Shops close and buses and boats thin out for about three days. The Sultan's palace usually opens to the public; dress modestly and expect a long queue."
  - match: ["Sultan Hassanal Bolkiah", "National Day"]
    name: National celebration
    note: "Parades close roads in central Bandar Seri Begawan and divert buses. Allow extra time for the airport or ferry."
sources:
  - name: "World Travel Guide, on passports and visas"
    url: "https://worldtravelguide.net/guides/asia/brunei/passport-visa"
  - name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/brunei/getting-help"
  - name: "The Brunei Times, on Ramadan dining rules"
    url: "https://btarchive.org/news/national/2015/06/16/ramadhan-daytime-dining-ban-holds-firm"
    date: "2015-06-16"
