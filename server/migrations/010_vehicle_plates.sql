-- An import finds a vehicle by its plate, however that is spaced.
create unique index vehicle_plate_key
  on vehicle (company_id, upper(translate(plate, ' .-', '')))
  where not archived;
