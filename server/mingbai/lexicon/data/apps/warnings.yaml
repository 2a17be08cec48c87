# The warnings that terms refer to by `id`. Model-written.
# `charge` is `once` or `recurring` where tapping spends money.
- {id: pays, charge: once, text: This spends money. Check the amount first.}
- {id: orders, charge: once, text: This leads to an order that you will have to pay for.}
- {id: adds_cost, text: This adds to the price.}
- {id: starts_rental, charge: once, text: Charges run until you end the rental.}
- {id: subscribes, charge: recurring, text: This may start a paid subscription that renews by itself.}
- {id: auto_debits, charge: recurring, text: This lets the service charge you later without asking.}
- {id: borrows, text: "This is a loan, with possible interest and fees."}
- {id: cancels, text: This changes or cancels your order. A fee may apply.}
- {id: deletes, text: This may not be reversible.}
- {id: agrees, text: "This accepts terms, which usually include sharing your data."}
- {id: follows, text: This shares your profile with the account.}
- {id: shares, text: This shares your data with the app.}
- {id: shares_card, text: This shares your card details. Do it only inside the official app.}
- {id: shares_identity, text: This shares your passport or face data.}
- {id: shares_location, text: This shares your location.}
- {id: shares_phone, text: This shares your phone number.}
- {id: shares_profile, text: This shares your name and profile photo.}
- {id: shows_code, text: Anyone who scans your payment code can charge you. Never share a picture of it.}
