code: "MM"
name: Myanmar
cover: highland-lake
summary: "Travel warning: Myanmar is in a civil war. The US says do not travel, and the UK advises against all travel to many regions. This guide is for people who have to go, and is not a recommendation."
currency: MMK
mainDestinationId: yangon
language: Burmese
plugTypes: [A, C, D, F, G]
voltage: 230
emergencyNumbers:
  - { service: police, number: "199" }
  - { service: ambulance, number: "192" }
  - { service: fire, number: "191" }
phrases:
  - english: "Hello"
    local: "မင်္ဂလာပါ"
    pronunciation: "min-ga-la-ba"
  - english: "Thank you"
    local: "ကျေးဇူးတင်ပါတယ်"
    pronunciation: "kyay-zu tin ba deh"
  - english: "Sorry"
    local: "တောင်းပန်ပါတယ်"
    pronunciation: "taung ban ba deh"
  - english: "How are you?"
    local: "နေကောင်းလား"
    pronunciation: "nay kaung la"
  - english: "Goodbye"
    local: "သွားပါဦးမယ်"
    pronunciation: "thwa ba ohn meh"
  - english: "Yes"
    local: "ဟုတ်ကဲ့"
    pronunciation: "hoke keh"
  - english: "No"
    local: "မဟုတ်ပါဘူး"
    pronunciation: "ma hoke ba boo"
  - english: "I don't understand"
    local: "နားမလည်ပါဘူး"
    pronunciation: "na ma leh ba boo"
  - english: "How much is it?"
    local: "ဘယ်လောက်လဲ"
    pronunciation: "beh lout leh"
  - english: "It's expensive"
    local: "ဈေးကြီးတယ်"
    pronunciation: "zay kyee deh"
  - english: "The bill, please"
    local: "ရှင်းမယ်"
    pronunciation: "shin meh"
  - english: "Delicious"
    local: "စားလို့ကောင်းတယ်"
    pronunciation: "sa lo kaung deh"
  - english: "Vegetarian"
    local: "သက်သတ်လွတ်"
    pronunciation: "thet that loot"
  - english: "No chilli, please"
    local: "ငရုတ်သီး မထည့်ပါနဲ့"
    pronunciation: "nga-yoke thee ma teh ba neh"
  - english: "Drinking water"
    local: "ရေသန့်"
    pronunciation: "yay thant"
  - english: "Where is the toilet?"
    local: "အိမ်သာ ဘယ်မှာလဲ"
    pronunciation: "ain tha beh hma leh"
  - english: "Where is the airport?"
    local: "လေဆိပ် ဘယ်မှာလဲ"
    pronunciation: "lay zate beh hma leh"
  - english: "Where is the hospital?"
    local: "ဆေးရုံ ဘယ်မှာလဲ"
    pronunciation: "say yohn beh hma leh"
  - english: "Stop here"
    local: "ဒီမှာ ရပ်ပါ"
    pronunciation: "dee hma yat ba"
  - english: "May I take a photo?"
    local: "ဓာတ်ပုံ ရိုက်လို့ရမလား"
    pronunciation: "dat pohn yite lo ya ma la"
  - english: "Help!"
    local: "ကယ်ပါ"
    pronunciation: "keh ba"
  - english: "Please call a doctor"
    local: "ဆရာဝန် ခေါ်ပေးပါ"
    pronunciation: "sa-ya-wun khaw pay ba"
holidayNotes:
  - match: ["Myanmar New Year"]
    name: Thingyan
    note: "Banks, shops and most long-distance buses stop for a week or more. Official water-festival events have been attacked, so keep away from crowds and stock up on cash and food."
  - match: ["Armed Forces Day", "Independence Day", "Union Day", "Martyrs' Day"]
    name: Sensitive anniversary
    note: "Expect more checkpoints and a higher risk of attacks and arrests. Avoid ceremonies, official buildings and road journeys."
  - match: ["Thadingyut", "Tazaungmon"]
    name: Festival of lights
    note: "Offices close, buses fill and pagodas are crowded after dark. Check local curfews before you go out."
sources:
  - name: "UK Foreign Office travel advice (second-hand)"
    url: "https://www.gov.uk/foreign-travel-advice/myanmar"
    date: "2026-10-21"
  - name: "US State Department travel advisory (second-hand)"
    url: "https://travel.state.gov/content/travel/en/traveladvisories/traveladvisories/burma-travel-advisory.html"
    date: "2026-05"
  - name: "Mizzima, on the regions under UK warnings, via AsiaViews"
    url: "https://asiaviews.net/myanmar-uk-warns-against-travel-to-parts-of-myanmar-amidst-escalating-conflict"
  - name: "Go-Myanmar, on electricity"
    url: "https://www.go-myanmar.com/electricity-and-shortages"
