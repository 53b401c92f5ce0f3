code: "KH"
name: Cambodia
cover: khmer-temple
summary: "Angkor's temples, Phnom Penh's hard history, riverside Kampot and quiet islands, all within a day's bus ride of the capital. The land border with Thailand is closed, so arrive from Vietnam or Laos, or fly."
currency: KHR
mainDestinationId: phnom-penh
language: Khmer
plugTypes: [A, C, G]
voltage: 230
emergencyNumbers:
  - { service: police, number: "117" }
  - { service: ambulance, number: "119" }
  - { service: fire, number: "118" }
phrases:
  - english: "Hello"
    local: "សួស្តី"
    pronunciation: "suo-sdei"
  - english: "Hello (polite)"
    local: "ជម្រាបសួរ"
    pronunciation: "chom reap suor"
  - english: "Thank you"
    local: "អរគុណ"
    pronunciation: "aw-kun"
  - english: "Sorry / excuse me"
    local: "សុំទោស"
    pronunciation: "som toh"
  - english: "Goodbye"
    local: "លាហើយ"
    pronunciation: "lee-a hai"
  - english: "Yes"
    local: "បាទ / ចាស"
    pronunciation: "baat (men) / chaa (women)"
  - english: "No"
    local: "ទេ"
    pronunciation: "tay"
  - english: "I don't understand"
    local: "ខ្ញុំមិនយល់ទេ"
    pronunciation: "knyom min yul tay"
  - english: "How much is it?"
    local: "ថ្លៃប៉ុន្មាន"
    pronunciation: "tlai pon-maan"
  - english: "Too expensive"
    local: "ថ្លៃពេក"
    pronunciation: "tlai pek"
  - english: "The bill, please"
    local: "សូមគិតលុយ"
    pronunciation: "som kit luy"
  - english: "Delicious"
    local: "ឆ្ងាញ់"
    pronunciation: "chnganh"
  - english: "I don't eat meat"
    local: "ខ្ញុំមិនញ៉ាំសាច់ទេ"
    pronunciation: "knyom min nyam sach tay"
  - english: "No chilli, please"
    local: "សូមកុំដាក់ម្ទេស"
    pronunciation: "som kom dak m-teh"
  - english: "Water, please"
    local: "សុំទឹក"
    pronunciation: "som teuk"
  - english: "Where is the toilet?"
    local: "បង្គន់នៅឯណា"
    pronunciation: "bong-kun nov ai naa"
  - english: "Turn left"
    local: "បត់ឆ្វេង"
    pronunciation: "bot chveng"
  - english: "Turn right"
    local: "បត់ស្តាំ"
    pronunciation: "bot sdam"
  - english: "Stop here"
    local: "សូមឈប់នៅទីនេះ"
    pronunciation: "som chop nov tee nih"
  - english: "Help!"
    local: "ជួយផង"
    pronunciation: "chuoy pong"
  - english: "I need a doctor"
    local: "ខ្ញុំត្រូវការគ្រូពេទ្យ"
    pronunciation: "knyom trov kaa kroo pet"
holidayNotes:
  - match: ["Khmer New Year"]
    name: Khmer New Year
    note: "Phnom Penh shuts down while Siem Reap and the coast fill with crowds and water fights. Bus fares rise and seats go early, so book a week or two ahead."
  - match: ["Pchum Ben"]
    name: Pchum Ben
    note: "Families go home to honour their ancestors. Many shops and restaurants close for three days or more, and buses out of Phnom Penh are full."
  - match: ["Water Festival"]
    name: Water Festival
    note: "In years when the boat races run, huge crowds close Phnom Penh's riverside. Book a room early and ask whether your bus pickup has moved."
sources:
  - name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/cambodia"
    date: "2026-11-24"
  - name: "Mekonging"
    url: "https://github.com/SamuelLClemens/Mekonging"
    date: "2026-07-08"
