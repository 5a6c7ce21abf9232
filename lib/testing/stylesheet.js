// Jest maps every stylesheet here.
