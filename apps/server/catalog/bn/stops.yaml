- id: bandar-seri-begawan-city-centre
  name: Bandar Seri Begawan city centre
  destinationId: bandar-seri-begawan
  lat: 4.89028
  lon: 114.94222
