"""Demo data. Each `seed_NN_feature` module defines `seed(demo)`; they run in name order."""
