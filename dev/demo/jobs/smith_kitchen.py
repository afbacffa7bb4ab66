"""The main job: two weeks with every type of message."""

from demo.clock import Clock
from demo.conversation import Conversation
from demo.documents import plan_revisions
from demo.documents.takeoff import render_takeoff_spreadsheet
from demo.documents.tile_order import render_tile_order
from demo.photos import scenes
from demo.users import LoginUsers

MEASUREMENT_PROJECT_ID = "m2"


def load_smith_kitchen(clock: Clock, users: LoginUsers) -> None:
    clock.set_workdays_ago(10, "08:40")
    chat = Conversation(
        clock,
        name="Smith Kitchen Floor",
        site_address="418 Maple Ave, Portland",
        description="White oak herringbone in the kitchen and pantry, tile in the bath and hall.",
        owner=users.alex,
        members=[users.marco, users.priya],
        client=users.dana,
    )
    _post_planning(chat, clock, users)
    _post_tear_out(chat, clock, users)
    _post_selections(chat, clock, users)
    _post_preparation(chat, clock, users)
    _post_dry_lay(chat, clock, users)


def _post_planning(chat: Conversation, clock: Clock, users: LoginUsers) -> None:
    alex, marco, priya, dana = users
    chat.post_text(
        alex,
        "Welcome, Dana. Plans, photos and any cost changes will all be in here. "
        "Marco runs the install, and Priya does drawings and orders.",
    )
    chat.post_text(dana, "Perfect, I was losing track of the texts. The side gate is unlocked.")

    clock.set_workdays_ago(8, "14:10")
    chat.post_plan(priya, "Level 1", plan_revisions.SMITH_LEVEL_1_V1, "First issue")
    question = chat.post_text(dana, "Does the oak run under the fridge and the range?")
    chat.post_text(marco, "Wall to wall. We pull both and put them back.", reply_to=question)


def _post_tear_out(chat: Conversation, clock: Clock, users: LoginUsers) -> None:
    alex, marco, _, dana = users
    clock.set_workdays_ago(6, "07:52")
    chat.post_text(marco, "On site. Tear-out today, so it'll be loud until about 3.")
    chat.post_text(dana, "Thanks for the warning. Biscuit is shut in upstairs 🐶")

    clock.set_workdays_ago(6, "14:45")
    chat.post_photo(marco, scenes.render_cracked_slab(), "Vinyl is up. One crack, nothing moving.")
    underlayment = chat.post_change_order(
        alex,
        title="Extra underlayment",
        description="The slab is rougher than expected under the old vinyl.",
        amount="240.00",
    )
    question = chat.post_text(dana, "Should I be worried about that crack?")
    chat.post_text(
        alex,
        "No, it's normal shrinkage. We fill it and the membrane bridges it.",
        reply_to=question,
    )
    chat.approve_change_order(dana, underlayment)


def _post_selections(chat: Conversation, clock: Clock, users: LoginUsers) -> None:
    alex, marco, priya, dana = users
    clock.set_workdays_ago(4, "10:15")
    sample = chat.post_photo(dana, scenes.render_walnut_sample(), "Walnut sample")
    chat.post_text(dana, "Second thoughts. Too late to switch?")
    chat.post_text(
        alex, "Not too late, but walnut is softer. With a dog I'd stay with oak.", reply_to=sample
    )
    chat.post_text(dana, "Oak it is 👍")
    takeoff = render_takeoff_spreadsheet(plan_revisions.KITCHEN)
    chat.post_file(priya, "Material takeoff.xlsx", takeoff, "Includes 15% waste for herringbone.")

    clock.set_workdays_ago(3, "09:05")
    chat.post_plan(priya, "Level 1", plan_revisions.SMITH_LEVEL_1_V2, 'Island moved 6" east.')
    clock.set_workdays_ago(3, "11:20")
    chat.post_photo(alex, scenes.render_grey_tile(), "The 4x16 in Pewter, at the showroom")
    chat.post_text(dana, "That one! Much nicer than the 12x24. What would a heated floor add?")
    heated_mat = chat.post_change_order(
        alex,
        title="Heated floor mat",
        description="Mat and thermostat in the bath, with the electrician's hookup.",
        amount="1150.00",
    )
    clock.set_workdays_ago(3, "15:30")
    chat.reject_change_order(dana, heated_mat, "Over our budget for now")
    chat.post_file(alex, "Tile order 4471.pdf", render_tile_order(), "No problem. Tile is ordered.")
    chat.post_text(alex, "Marco, call Rose City on (503) 555-0142 and get us a morning slot.")
    chat.post_text(marco, "Will do")


def _post_preparation(chat: Conversation, clock: Clock, users: LoginUsers) -> None:
    alex, marco, priya, dana = users
    clock.set_workdays_ago(2, "09:04")
    question = chat.post_text(alex, "Can you get a moisture reading before the membrane goes down?")
    chat.post_text(marco, "Slab reads 3.1%. Good to go.", reply_to=question)
    chat.post_text(
        priya,
        "Dana, the oak is acclimating in your dining room, so please keep the heat around 68. "
        "More on that here: https://example.com/oak-care",
    )

    clock.set_workdays_ago(1, "10:40")
    chat.post_text(marco, "Baseboards are in good shape. No need to buy new.")
    credit = chat.post_change_order(
        priya,
        title="Reuse the baseboards",
        description="Credit for the new trim in the estimate.",
        amount="-120.00",
    )
    chat.approve_change_order(dana, credit)
    chat.post_text(dana, "My favorite change order so far")
    clock.set_workdays_ago(1, "15:55")
    chat.post_photo(marco, scenes.render_chalk_lines(), "Lines snapped. Done for today.")
    chat.invite_member("lee@example.com")


def _post_dry_lay(chat: Conversation, clock: Clock, users: LoginUsers) -> None:
    alex, marco, priya, dana = users
    clock.set_minutes_ago(58)
    chat.post_plan(priya, "Level 1", plan_revisions.SMITH_LEVEL_1_V3, "Pantry door now swings out.")
    chat.post_text(marco, "Put the straightedge on the hall. Tile will crack if we leave that dip.")
    chat.post_change_order(
        alex,
        title="Level the hall subfloor",
        description='It dips 3/8" by the back door.',
        amount="385.00",
    )
    clock.set_minutes_ago(36)
    measurement = chat.share_measurement_project(alex, MEASUREMENT_PROJECT_ID)
    chat.mark_read(measurement, priya)
    clock.set_minutes_ago(18)
    chat.post_photo(marco, scenes.render_oak_herringbone(), "Dry lay in the pantry")
    clock.set_minutes_ago(7)
    question = chat.post_text(dana, "Love it. When does the tile come?")
    clock.set_minutes_ago(0)
    answer = chat.post_text(alex, "Tile arrives Tuesday", reply_to=question)
    chat.mark_read(answer, marco)
