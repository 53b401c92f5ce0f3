- name: © OpenStreetMap contributors
  usage: Names, coordinates and addresses of places and stops
  licence: ODbL 1.0
  url: https://www.openstreetmap.org/copyright
- name: Wikivoyage contributors
  usage: Names, coordinates, addresses and prices of places and destinations, selected and modified
  licence: CC BY-SA 4.0
  url: https://en.wikivoyage.org/
- name: Office of Transport and Traffic Policy and Planning (OTP), Thailand
  usage: Thai bus, van and ferry times from the Namtang feed
  licence: CC BY 4.0
- name: KTMB via data.gov.my
  usage: Malaysian train times
  licence: CC BY 4.0
  url: https://data.gov.my/
- name: UNESCO World Heritage Centre
  usage: World Heritage listings
  licence: CC BY-SA 4.0
  url: https://whc.unesco.org/
- name: WMO, NOAA NCEI and the national meteorological services
  usage: Climate normals behind the best months to visit
  licence: Public archive
  url: https://www.ncei.noaa.gov/
- name: Copernicus ERA5-Land
  usage: Seasonal patterns. Contains modified Copernicus Climate Change Service information
  licence: CC BY 4.0
  url: https://climate.copernicus.eu/
- name: The holidays package
  usage: Dates of public holidays
  licence: MIT
  url: https://github.com/vacanza/holidays
- name: Natural Earth
  usage: Coastlines and borders on outline maps
  licence: Public domain
  url: https://www.naturalearthdata.com/
- name: Currency API
  usage: Exchange rates
  licence: None stated; individual figures only
  url: https://github.com/fawazahmed0/exchange-api
- name: Operators, booking sites, governments and public travel projects
  usage: Times, fares, entry rules and border facts, each credited where it is shown
  licence: None stated; individual facts only
- name: Travel blogs and news sites
  usage: Prices and details of some stays and tours
  licence: None stated; individual facts only
