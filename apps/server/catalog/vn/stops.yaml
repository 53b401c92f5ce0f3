- id: hanoi-railway-station
  name: Hanoi railway station
  destinationId: hanoi
  lat: 21.02423
  lon: 105.84101
  sourceId: osm:n10591743723

- id: hanoi-old-quarter
  name: Hanoi Old Quarter bus offices
  destinationId: hanoi
  lat: 21.03912
  lon: 105.85123
  sourceId: osm:n14210678204

- id: hanoi-my-dinh-bus-station
  name: My Dinh bus station
  destinationId: hanoi
  lat: 21.02826
  lon: 105.77752
  sourceId: osm:r21430094

- id: hanoi-gia-lam-bus-station
  name: Gia Lam bus station
  destinationId: hanoi
  lat: 21.04853
  lon: 105.87898
  sourceId: osm:w220694550

- id: hanoi-nuoc-ngam-bus-station
  name: Nuoc Ngam bus station
  destinationId: hanoi
  lat: 20.96503
  lon: 105.8432
  sourceId: osm:w885838918

- id: sa-pa-town-centre
  name: Sa Pa town centre
  destinationId: sa-pa
  lat: 22.3356
  lon: 103.8427

- id: lao-cai-railway-station
  name: Lao Cai railway station
  destinationId: lao-cai
  lat: 22.49227
  lon: 103.97839
  sourceId: osm:n941741781

- id: ha-giang-bus-station
  name: Ha Giang bus station
  destinationId: ha-giang
  lat: 22.80211
  lon: 104.97783
  sourceId: osm:w853242791

- id: yen-minh-town-centre
  name: Yen Minh town centre
  destinationId: yen-minh
  lat: 23.1187
  lon: 105.1409

- id: dong-van-bus-station
  name: Dong Van bus station
  destinationId: dong-van
  lat: 23.27806
  lon: 105.35094
  sourceId: osm:w853584049

- id: meo-vac-bus-station
  name: Meo Vac bus station
  destinationId: meo-vac
  lat: 23.16117
  lon: 105.40273
  sourceId: osm:w1327816705

- id: du-gia-village
  name: Du Gia village
  destinationId: du-gia
  lat: 22.9315
  lon: 105.2249

- id: cao-bang-bus-station
  name: Cao Bang bus station
  destinationId: cao-bang
  lat: 22.68093
  lon: 106.20205
  sourceId: osm:w1199403941

- id: ha-long-bai-chay-bus-station
  name: Bai Chay bus station
  destinationId: ha-long
  lat: 20.97302
  lon: 107.01374
  sourceId: osm:w1199412855

- id: ha-long-tuan-chau-pier
  name: Tuan Chau ferry pier
  destinationId: ha-long
  lat: 20.91656
  lon: 106.98958
  sourceId: osm:n3559335899

- id: cat-ba-town-bus-stop
  name: Cat Ba town bus stop
  destinationId: cat-ba
  lat: 20.72396
  lon: 107.04978
  sourceId: osm:n12304599423

- id: cat-ba-gia-luan-pier
  name: Gia Luan ferry pier
  destinationId: cat-ba
  lat: 20.85897
  lon: 106.98198
  sourceId: osm:n622797283

- id: cat-ba-town-harbour
  name: Cat Ba town harbour
  destinationId: cat-ba
  lat: 20.7255
  lon: 107.0501

- id: hai-phong-railway-station
  name: Hai Phong railway station
  destinationId: hai-phong
  lat: 20.85602
  lon: 106.68752
  sourceId: osm:n11188145610

- id: hai-phong-vinh-niem-bus-station
  name: Vinh Niem bus station
  destinationId: hai-phong
  lat: 20.82214
  lon: 106.67562
  sourceId: osm:n13451983902

- id: hai-phong-ben-binh-pier
  name: Ben Binh pier
  destinationId: hai-phong
  lat: 20.86618
  lon: 106.67898
  sourceId: osm:n2281507512

- id: ninh-binh-railway-station
  name: Ninh Binh railway station
  destinationId: ninh-binh
  lat: 20.24207
  lon: 105.97456
  sourceId: osm:n936706346

- id: ninh-binh-town-centre
  name: Ninh Binh town van offices
  destinationId: ninh-binh
  lat: 20.256
  lon: 105.96885
  sourceId: osm:n5771971353

- id: ninh-binh-tam-coc
  name: Tam Coc bus stop (Dong Gung)
  destinationId: ninh-binh
  lat: 20.21721
  lon: 105.94066
  sourceId: osm:n5350591521

- id: mai-chau-bus-station
  name: Mai Chau bus station
  destinationId: mai-chau
  lat: 20.64382
  lon: 105.07707
  sourceId: osm:n6189053785

- id: dien-bien-phu-bus-station
  name: Dien Bien Phu bus station
  destinationId: dien-bien-phu
  lat: 21.41758
  lon: 103.00685
  sourceId: osm:w1529280325

- id: vinh-railway-station
  name: Vinh railway station
  destinationId: vinh
  lat: 18.68778
  lon: 105.66441
  sourceId: osm:n14335889515

- id: vinh-bus-station
  name: Vinh northern bus station
  destinationId: vinh
  lat: 18.72961
  lon: 105.65901
  sourceId: osm:w1107968191

- id: dong-hoi-railway-station
  name: Dong Hoi railway station
  destinationId: dong-hoi
  lat: 17.46893
  lon: 106.59973
  sourceId: osm:n5406339121

- id: dong-hoi-nam-ly-bus-station
  name: Nam Ly bus station
  destinationId: dong-hoi
  lat: 17.46815
  lon: 106.60402
  sourceId: osm:n4406339389

- id: phong-nha-village
  name: Phong Nha village bus stop
  destinationId: phong-nha
  lat: 17.61059
  lon: 106.30859
  sourceId: osm:n7044403186

- id: dong-ha-railway-station
  name: Dong Ha railway station
  destinationId: dong-ha
  lat: 16.81117
  lon: 107.11189
  sourceId: osm:n5406339022

- id: hue-railway-station
  name: Hue railway station
  destinationId: hue
  lat: 16.45649
  lon: 107.57805
  sourceId: osm:n7619993810

- id: hue-southern-bus-station
  name: Hue southern bus station
  destinationId: hue
  lat: 16.45077
  lon: 107.60597
  sourceId: osm:w260244335

- id: hue-city-centre
  name: Hue city centre bus offices
  destinationId: hue
  lat: 16.4684
  lon: 107.5949

- id: da-nang-railway-station
  name: Da Nang railway station
  destinationId: da-nang
  lat: 16.07157
  lon: 108.2093
  sourceId: osm:n10553910677

- id: da-nang-central-bus-station
  name: Da Nang central bus station
  destinationId: da-nang
  lat: 16.05554
  lon: 108.17323
  sourceId: osm:n4636663189

- id: da-nang-city-centre
  name: Da Nang city pickup
  destinationId: da-nang
  lat: 16.0661
  lon: 108.2213

- id: hoi-an-bus-offices
  name: Hoi An bus offices
  destinationId: hoi-an
  lat: 15.88771
  lon: 108.32704
  sourceId: osm:n11648466869

- id: hoi-an-local-bus-station
  name: Hoi An local bus station
  destinationId: hoi-an
  lat: 15.88669
  lon: 108.3211
  sourceId: osm:n11686377861

- id: quy-nhon-dieu-tri-railway-station
  name: Dieu Tri railway station
  destinationId: quy-nhon
  lat: 13.8072
  lon: 109.14369
  sourceId: osm:n5406339026

- id: quy-nhon-bus-station
  name: Quy Nhon bus station
  destinationId: quy-nhon
  lat: 13.75334
  lon: 109.20891
  sourceId: osm:n1534833900

- id: tuy-hoa-railway-station
  name: Tuy Hoa railway station
  destinationId: tuy-hoa
  lat: 13.08818
  lon: 109.29731
  sourceId: osm:n668466047

- id: tuy-hoa-southern-bus-station
  name: Tuy Hoa southern bus station
  destinationId: tuy-hoa
  lat: 13.0411
  lon: 109.31194
  sourceId: osm:w1472940794

- id: kon-tum-bus-station
  name: Kon Tum bus station
  destinationId: kon-tum
  lat: 14.36728
  lon: 107.99398
  sourceId: osm:w1575540028

- id: buon-ma-thuot-southern-bus-station
  name: Buon Ma Thuot southern bus station
  destinationId: buon-ma-thuot
  lat: 12.6461
  lon: 108.01686
  sourceId: osm:n2502430088

- id: buon-ma-thuot-northern-bus-station
  name: Buon Ma Thuot northern bus station
  destinationId: buon-ma-thuot
  lat: 12.70078
  lon: 108.07474
  sourceId: osm:n2502430085

- id: nha-trang-railway-station
  name: Nha Trang railway station
  destinationId: nha-trang
  lat: 12.24848
  lon: 109.18429
  sourceId: osm:n849300601

- id: nha-trang-city-centre
  name: Nha Trang city centre bus offices
  destinationId: nha-trang
  lat: 12.24561
  lon: 109.19349
  sourceId: osm:n4953802421

- id: da-lat-bus-station
  name: Da Lat intercity bus station
  destinationId: da-lat
  lat: 11.92688
  lon: 108.44551
  sourceId: osm:n1152317718

- id: mui-ne-ham-tien
  name: Mui Ne beach road (Ham Tien)
  destinationId: mui-ne
  lat: 10.9552
  lon: 108.23304
  sourceId: osm:n4290573291

- id: mui-ne-phan-thiet-railway-station
  name: Phan Thiet railway station
  destinationId: mui-ne
  lat: 10.94184
  lon: 108.08231
  sourceId: osm:n2283324650

- id: ho-chi-minh-city-railway-station
  name: Saigon railway station
  destinationId: ho-chi-minh-city
  lat: 10.7823
  lon: 106.67716
  sourceId: osm:n10591979655

- id: ho-chi-minh-city-pham-ngu-lao
  name: Pham Ngu Lao bus offices
  destinationId: ho-chi-minh-city
  lat: 10.76765
  lon: 106.6894
  sourceId: osm:w326846291

- id: ho-chi-minh-city-mien-dong-bus-station
  name: Mien Dong bus station (Binh Thanh)
  destinationId: ho-chi-minh-city
  lat: 10.81494
  lon: 106.7107
  sourceId: osm:n11757386654

- id: ho-chi-minh-city-mien-tay-bus-station
  name: Mien Tay bus station
  destinationId: ho-chi-minh-city
  lat: 10.74017
  lon: 106.61939
  sourceId: osm:w227520322

- id: ho-chi-minh-city-bach-dang-pier
  name: Bach Dang pier
  destinationId: ho-chi-minh-city
  lat: 10.77523
  lon: 106.70728
  sourceId: osm:n5884373574

- id: vung-tau-bus-station
  name: Vung Tau bus station
  destinationId: vung-tau
  lat: 10.35045
  lon: 107.08704
  sourceId: osm:w220891652

- id: vung-tau-ho-may-pier
  name: Ho May pier
  destinationId: vung-tau
  lat: 10.35001
  lon: 107.06662
  sourceId: osm:n1337844257

- id: vung-tau-cau-da-pier
  name: Cau Da pier
  destinationId: vung-tau
  lat: 10.34019
  lon: 107.07103
  sourceId: osm:n2431144296

- id: con-dao-ben-dam-pier
  name: Ben Dam pier
  destinationId: con-dao
  lat: 8.65744
  lon: 106.56687
  sourceId: osm:n6274092977

- id: ben-tre-bus-station
  name: Ben Tre bus station
  destinationId: ben-tre
  lat: 10.26697
  lon: 106.35984
  sourceId: osm:n12724689605

- id: can-tho-bus-station
  name: Can Tho central bus station
  destinationId: can-tho
  lat: 10.00534
  lon: 105.77131
  sourceId: osm:n4220621789

- id: chau-doc-bus-station
  name: Chau Doc bus station
  destinationId: chau-doc
  lat: 10.69504
  lon: 105.13697
  sourceId: osm:w1264531720

- id: chau-doc-pier
  name: Chau Doc riverfront boat piers
  destinationId: chau-doc
  lat: 10.7082
  lon: 105.1243

- id: ha-tien-bus-station
  name: Ha Tien bus station
  destinationId: ha-tien
  lat: 10.37128
  lon: 104.49282
  sourceId: osm:w1023362655

- id: ha-tien-pier
  name: Ha Tien ferry pier
  destinationId: ha-tien
  lat: 10.37849
  lon: 104.4886
  sourceId: osm:n11759507966

- id: rach-gia-bus-station
  name: Kien Giang bus station (Rach Soi)
  destinationId: rach-gia
  lat: 9.94403
  lon: 105.12937
  sourceId: osm:n5482745525

- id: rach-gia-pier
  name: Rach Gia ferry pier
  destinationId: rach-gia
  lat: 10.01017
  lon: 105.07725
  sourceId: osm:n6414365027

- id: phu-quoc-bai-vong-pier
  name: Bai Vong ferry pier
  destinationId: phu-quoc
  lat: 10.14575
  lon: 104.03874
  sourceId: osm:n1166233138
