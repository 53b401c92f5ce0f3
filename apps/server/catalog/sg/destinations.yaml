- id: singapore
  name: Singapore
  aliases: [Singapura, Woodlands]
  region: Singapore
  lat: 1.29052
  lon: 103.85099
  timeZone: Asia/Singapore
  bookingSlug: singapore
  summary: Beds are the dearest in the region, but hawker meals, metro rides and many of the best gardens and temples cost little or nothing. Hostels gather in Chinatown, Little India and Kampong Glam.
  suggestedNights: 3
  dailyCostUsd: {min: 50, max: 85}
  bestMonths: [2, 3, 4, 7, 8]
  cover: city-skyline
  isMain: true
  source:
    name: Wikivoyage contributors
    url: https://en.wikivoyage.org/wiki/Singapore
