export const textReplies = `
-- An email address, or a phone number.
alter table attempts rename email to address;

-- A number ends the same in its national and international forms.
create index members_by_phone_ending on members (right(phone, 4));
`;
