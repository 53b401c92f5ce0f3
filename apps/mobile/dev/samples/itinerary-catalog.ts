import type { DestinationRef, ItemPlace, PlaceCategory } from "@/domain/itinerary";

// An excerpt of the server's catalog, whose places come from OpenStreetMap and Wikivoyage contributors.

const VIETNAM = { country: "VN", timeZone: "Asia/Ho_Chi_Minh", utcOffsetMinutes: 420 };

/** From north to south. */
export const SAMPLE_DESTINATIONS: DestinationRef[] = [
  { id: "hanoi", name: "Hanoi", lat: 21.0328, lon: 105.8492, ...VIETNAM },
  { id: "sa-pa", name: "Sa Pa", lat: 22.3356, lon: 103.8427, ...VIETNAM },
  { id: "ninh-binh", name: "Ninh Binh", lat: 20.2542, lon: 105.9731, ...VIETNAM },
  { id: "hue", name: "Hue", lat: 16.4684, lon: 107.5949, ...VIETNAM },
  { id: "hoi-an", name: "Hoi An", lat: 15.8783, lon: 108.3277, ...VIETNAM },
  { id: "da-lat", name: "Da Lat", lat: 11.9426, lon: 108.4347, ...VIETNAM },
  { id: "ho-chi-minh-city", name: "Ho Chi Minh City", lat: 10.7713, lon: 106.6961, ...VIETNAM },
];

type PlaceRow = [
  idSuffix: string,
  name: string,
  category: PlaceCategory,
  lat: number,
  lon: number,
  address: string,
];

const PLACE_ROWS: Record<string, PlaceRow[]> = {
  hanoi: [
    ["hoan-kiem-lake", "Hoan Kiem Lake", "thingsToDo", 21.02889, 105.8525, "Hanoi"],
    ["temple-of-literature", "Temple of Literature", "attraction", 21.0291, 105.8361, "Quốc Tử Giám St"],
    ["hoa-lo-prison", "Hoa Lo Prison", "attraction", 21.02528, 105.84639, "1 Hỏa Lò"],
    ["ho-chi-minh-mausoleum", "Ho Chi Minh Mausoleum", "attraction", 21.03667, 105.83472, "Hanoi"],
    ["thang-long-citadel", "Thang Long Citadel", "attraction", 21.03741, 105.84043, "Hanoi"],
    ["train-street", "Train Street", "thingsToDo", 21.02948, 105.84315, "5 Trần Phú"],
    ["pho-10-ly-quoc-su", "Pho 10 Ly Quoc Su", "food", 21.03053, 105.84882, "10 P. Lý Quốc Sư"],
    ["bun-cha-74-hang-quat", "Bun Cha 74 Hang Quat", "food", 21.03246, 105.84897, "74 Phố Hàng Quạt"],
    ["bun-cha-huong-lien", "Bun Cha Huong Lien", "food", 21.01805, 105.85388, "24 Phố Lê Văn Hưu"],
    ["banh-mi-25", "Banh Mi 25", "food", 21.03608, 105.84869, "25 Hàng Cá"],
    [
      "old-quarter-view-hanoi-hostel",
      "Old Quarter View Hanoi Hostel",
      "stay",
      21.03464,
      105.85095,
      "3 Ngõ Nội Miếu",
    ],
    ["street-food-tour", "Hanoi Street Food Tour", "tour", 21.034, 105.85213, "74 Hàng Bạc"],
  ],
  "sa-pa": [
    ["muong-hoa-valley", "Muong Hoa Valley", "thingsToDo", 22.31449, 103.87737, "4 km south-east of Sa Pa"],
    ["cat-cat-village", "Cat Cat Village", "attraction", 22.32853, 103.83468, "Sa Pa"],
    ["silver-waterfall", "Silver Waterfall", "attraction", 22.36324, 103.77683, "7 km north-west of Sa Pa"],
    ["o-quy-ho-pass", "O Quy Ho Pass", "attraction", 22.35174, 103.76489, "8 km west of Sa Pa"],
    ["market", "Sa Pa Market", "food", 22.33899, 103.85227, "Sa Pa"],
    ["hoa-tam", "Hoa Tam", "food", 22.33406, 103.84101, "Sa Pa"],
    ["venus-sapa-hostel", "Venus Sapa Hostel", "stay", 22.33929, 103.84398, "04 Quy Don"],
    ["sapa-sisters", "Sapa Sisters", "tour", 22.33441, 103.84087, "11 Đường Fan Si Pan"],
  ],
  "ninh-binh": [
    ["trang-an", "Trang An", "thingsToDo", 20.25287, 105.9178, "6 km west of Ninh Binh"],
    ["mua-cave", "Mua Cave", "attraction", 20.23055, 105.93684, "Khe Dau Ha"],
    [
      "bich-dong-pagoda",
      "Bich Dong Pagoda",
      "attraction",
      20.21795,
      105.91621,
      "7 km south-west of Ninh Binh",
    ],
    [
      "hoa-lu-ancient-capital",
      "Hoa Lu Ancient Capital",
      "attraction",
      20.28492,
      105.90434,
      "8 km north-west of Ninh Binh",
    ],
    [
      "chookies-beer-garden",
      "Chookie's Beer Garden",
      "food",
      20.21679,
      105.94107,
      "Tam Coc - Bich Dong Road",
    ],
    ["pho-kitchen-tam-coc", "Pho Kitchen Tam Coc", "food", 20.21669, 105.94092, "02 Tam Coc Rd"],
    ["the-banana-tree-hostel", "The Banana Tree Hostel", "stay", 20.21745, 105.93691, "Thai Vi"],
    ["tam-coc-holiday-travel", "Tam Coc Holiday Travel", "tour", 20.2158, 105.93776, "Tam Cốc"],
  ],
  hue: [
    ["imperial-city", "Imperial City", "attraction", 16.46955, 107.57782, "Hue"],
    ["thien-mu-pagoda", "Thien Mu Pagoda", "attraction", 16.45355, 107.54461, "6 km west of Hue"],
    ["tomb-of-khai-dinh", "Tomb of Khai Dinh", "attraction", 16.39892, 107.59028, "8 km south of Hue"],
    ["thuy-tien-lake", "Thuy Tien Lake", "thingsToDo", 16.40903, 107.57621, "7 km south of Hue"],
    ["dong-ba-market", "Dong Ba Market", "food", 16.47253, 107.58869, "Hue"],
    ["hanh", "Hanh", "food", 16.46635, 107.59524, "11 Phó Đức Chinh"],
    ["amy-2-hostel", "Amy 2 Hostel", "stay", 16.47021, 107.59658, "10/26 Võ Thị Sáu"],
    ["the-sinh-tourist", "The Sinh Tourist Hue", "tour", 16.46823, 107.59775, "37 Nguyễn Thái Học"],
  ],
  "hoi-an": [
    ["japanese-covered-bridge", "Japanese Covered Bridge", "attraction", 15.87713, 108.32605, "Hoi An"],
    ["tan-ky-house", "Tan Ky House", "attraction", 15.87646, 108.32776, "101 Nguyen Thai Hoc St"],
    ["fujian-assembly-hall", "Fujian Assembly Hall", "attraction", 15.87806, 108.33095, "46 Tran Phu St"],
    ["an-bang-beach", "An Bang Beach", "thingsToDo", 15.9137, 108.34074, "4 km north of Hoi An"],
    ["central-market", "Hoi An Central Market", "food", 15.87679, 108.33137, "Hoi An"],
    ["banh-mi-phuong", "Banh Mi Phuong", "food", 15.87848, 108.33201, "2B Phan Châu Trinh"],
    ["tribee-hostel", "Tribee Hostel", "stay", 15.8815, 108.32511, "58 Bà Triệu"],
    ["red-bridge-cooking-school", "Red Bridge Cooking School", "tour", 15.87405, 108.35818, "Thon 4"],
  ],
  "da-lat": [
    ["crazy-house", "Crazy House", "attraction", 11.93454, 108.43069, "3 Huỳnh Thúc Kháng"],
    ["railway-station", "Da Lat Railway Station", "attraction", 11.942, 108.455, "Da Lat"],
    [
      "bao-dai-summer-palace",
      "Bao Dai Summer Palace",
      "attraction",
      11.93005,
      108.42967,
      "1 Triệu Việt Vương",
    ],
    ["datanla-waterfall", "Datanla Waterfall", "thingsToDo", 11.90118, 108.44884, "5 km south of Da Lat"],
    ["night-market", "Da Lat Night Market", "food", 11.94211, 108.4371, "Da Lat"],
    ["banh-can-ut-cung", "Banh Can Ut Cung", "food", 11.94388, 108.4343, "54/5 Phan Đình Phùng"],
    ["dalat-note-hostel", "Dalat Note Hostel", "stay", 11.93738, 108.43429, "33 Bà Triệu"],
    ["viet-challenge", "Viet Challenge", "tour", 11.94433, 108.43489, "Da Lat"],
  ],
  "ho-chi-minh-city": [
    ["war-remnants-museum", "War Remnants Museum", "attraction", 10.7795, 106.692, "28 Vo Van Tan St"],
    [
      "independence-palace",
      "Independence Palace",
      "attraction",
      10.7771,
      106.69551,
      "135 Nam Ky Khoi Nghia St",
    ],
    [
      "central-post-office",
      "Central Post Office",
      "attraction",
      10.77999,
      106.70001,
      "2 Công trường Công xã Paris",
    ],
    ["cu-chi-tunnels", "Cu Chi Tunnels", "thingsToDo", 11.06304, 106.52912, "741 Tỉnh lộ 15"],
    ["pho-quynh", "Pho Quynh", "food", 10.76743, 106.6906, "323 Pham Ngu Lao St"],
    ["banh-mi-huynh-hoa", "Banh Mi Huynh Hoa", "food", 10.77139, 106.69272, "26 Đường Lê Thị Riêng"],
    ["base-backpacker", "Base Backpacker", "stay", 10.76503, 106.69488, "129 Đề Thám"],
    ["tnk-travel", "TNK Travel", "tour", 10.76706, 106.69307, "90 Bùi Viện"],
  ],
};

export const SAMPLE_PLACES: ItemPlace[] = SAMPLE_DESTINATIONS.flatMap((destination) =>
  PLACE_ROWS[destination.id].map(([idSuffix, name, category, lat, lon, address]) => ({
    id: `${destination.id}-${idSuffix}`,
    name,
    category,
    lat,
    lon,
    address,
    destination,
  })),
);

export function getSampleDestination(id: string): DestinationRef {
  const destination = SAMPLE_DESTINATIONS.find((candidate) => candidate.id === id);
  if (!destination) throw new Error(`No sample destination has id=${id}`);
  return destination;
}

export function getSamplePlace(id: string): ItemPlace {
  const place = SAMPLE_PLACES.find((candidate) => candidate.id === id);
  if (!place) throw new Error(`No sample place has id=${id}`);
  return place;
}
